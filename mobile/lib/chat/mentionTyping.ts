import type { Roster } from '@crew-travel/contract/chat/chat';
import { foldText } from '@crew-travel/contract/text/matching';

const MOST_SUGGESTED = 8;
const BEING_TYPED = /(?:^|[\s(])@([^\s@][^\n@]{0,40})?$/;

export interface Suggestion {
  name: string;
  isGroup: boolean;
  /** The whole text with this name filled in. */
  completed: string;
}

/** The people and groups whose name could finish the "@…" before the caret. */
export function suggestMentions(text: string, caret: number, roster: Roster, ownId: string): Suggestion[] {
  const match = BEING_TYPED.exec(text.slice(0, caret));
  if (!match) return [];
  const typed = match[1] ?? '';
  const others = new Set(
    roster.people.filter(({ id }) => id !== ownId).map(({ displayName }) => displayName),
  );
  return [
    ...roster.groups.map((name) => ({ name, isGroup: true })),
    ...[...others].map((name) => ({ name, isGroup: false })),
  ]
    .filter(({ name }) => ` ${foldText(name)}`.includes(` ${foldText(typed)}`))
    .slice(0, MOST_SUGGESTED)
    .map((choice) => ({
      ...choice,
      completed: `${text.slice(0, caret - typed.length)}${choice.name} ${text.slice(caret).trimStart()}`,
    }));
}
