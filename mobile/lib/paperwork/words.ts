import { daysBetween } from '@crew-travel/contract/time/time';
import { counted } from '@crew-travel/contract/text/counts';
import { dateWithYearText } from '@/lib/time/formats';

const EXPIRY_WARNING_DAYS = 60;

export const DOCUMENT_CATEGORIES = {
  boardingPass: { label: 'Boarding pass', plural: 'Boarding passes', icon: 'ticket' },
  booking: { label: 'Booking', plural: 'Bookings', icon: 'bookmark' },
  confirmation: { label: 'Confirmation', plural: 'Confirmations', icon: 'document-text' },
} as const;

export const PAPER_TYPES = {
  passport: { label: 'Passport', icon: 'globe' },
  visa: { label: 'Visa', icon: 'document-text' },
  licence: { label: 'Licence', icon: 'id-card' },
  other: { label: 'Other', icon: 'document' },
} as const;

export const EXPENSE_CATEGORIES = {
  meals: { label: 'Meals', icon: 'restaurant' },
  transport: { label: 'Transport', icon: 'car' },
  fuel: { label: 'Fuel', icon: 'water' },
  lodging: { label: 'Lodging', icon: 'bed' },
  other: { label: 'Other', icon: 'receipt' },
} as const;

/** The chip of each state that a claim, a paper or a request can be in. */
export const STANDINGS = {
  pending: { label: 'Pending', tone: 'amber' },
  deleting: { label: 'Deleting', tone: 'amber' },
  refused: { label: 'Not sent', tone: 'red' },
  submitted: { label: 'Submitted', tone: 'neutral' },
  approved: { label: 'Approved', tone: 'ink' },
  accepted: { label: 'Accepted', tone: 'green' },
  paid: { label: 'Paid', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  open: { label: 'Open', tone: 'amber' },
  fulfilled: { label: 'Fulfilled', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
} as const;
export type Standing = keyof typeof STANDINGS;

export function choicesOf<Value extends string, Words>(
  table: Record<Value, Words>,
): (Words & { value: Value })[] {
  return (Object.keys(table) as Value[]).map((value) => ({ ...table[value], value }));
}

export function expiryWarning(expiresOn: string, today: string): string | undefined {
  const days = daysBetween(today, expiresOn);
  if (days > EXPIRY_WARNING_DAYS) return undefined;
  if (days < 0) return 'Expired';
  return days === 0 ? 'Expires today' : `Expires in ${counted(days, 'day')}`;
}

export function paperDetail(paper: {
  numberLast4: string;
  country: string;
  expiresOn?: string | null;
}): string {
  const expiry = paper.expiresOn ? `\nValid until ${dateWithYearText(paper.expiresOn)}` : '';
  return `${paper.country} · number ends ${paper.numberLast4}${expiry}`;
}
