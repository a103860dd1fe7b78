import { moneyText } from './currencies';
import type { Expense } from './expenses';

/** What the office's search looks through, on the screen and for the sheet. */
export function wordsOfClaim(claim: Expense, owner: string): string[] {
  return [owner, claim.weekendName, claim.category, claim.note, moneyText(claim)];
}
