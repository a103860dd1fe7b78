import type { SignedIn } from '@crew-travel/contract/people/accounts';
import type { Office, RealServer } from '../realServer';

/** A phone's decrypted storage. Each byte of a value is one character, so that ids in it can be replaced. */
export interface StoredPhone {
  /** What differs from one server to the next: its address, and the ids of the team, person and weekend. */
  names: string[];
  entries: Record<string, string>;
}

export interface Setting {
  office: Office;
  ilka: SignedIn;
  weekendId: string;
}

export const FIXTURES = `${__dirname}/fixtures`;
export const RECEIPT = '%PDF-1.4\n% Taxi, 26.00 EUR\n%%EOF\n';

/** The same on the server that a phone was recorded with, and on the one that later opens it. */
export async function arrangeWeekend(server: RealServer): Promise<Setting> {
  const office = await server.newOffice();
  const ilka = await office.addMember('Ilka Varga');
  const dates = { startDate: '2024-07-02', endDate: '2024-07-04' };
  const weekend = { name: 'British round', venue: 'Silverstone', timezone: 'Europe/London', ...dates };
  const { id: weekendId } = await office.call('POST', '/weekends', weekend);
  const call = {
    type: 'callTime',
    title: 'Lobby call',
    startAt: '2024-07-02T06:40',
    assigneeIds: [ilka.user.id],
  };
  await office.call('POST', `/weekends/${weekendId}/itinerary`, call);
  return { office, ilka, weekendId };
}

export function namesOf(address: string, { ilka, weekendId }: Setting): string[] {
  return [address, ilka.user.teamId, ilka.user.id, weekendId];
}
