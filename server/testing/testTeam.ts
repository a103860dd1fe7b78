import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@crew-travel/contract/people/accounts';
import type { NewItem } from '@crew-travel/contract/plan/itemInput';
import type { NewPerson } from '@crew-travel/contract/people/people';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { HistoryEntry } from '@crew-travel/contract/plan/planChanges';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import type { NewWeekend, Weekend } from '@crew-travel/contract/plan/weekends';
import { createTeam } from '../src/accounts/newAccounts';
import type { RunningServer } from '../src/serve';
import { ApiClient } from './apiClient';

export const TEST_PASSWORD = 'pit lane at dawn';

/** A signed-in member of a team. */
export class Member extends ApiClient {
  readonly id: string;
  readonly email: string;
  readonly displayName: string;
  readonly teamId: string;

  constructor(url: string, { token, user }: SignedIn) {
    super(url, token);
    ({ id: this.id, email: this.email, displayName: this.displayName, teamId: this.teamId } = user);
  }
}

export function freshEmail(): string {
  return `${randomUUID().slice(0, 13)}@team.example`;
}

export async function acceptInvite(url: string, token: string): Promise<Member> {
  return new Member(
    url,
    await new ApiClient(url).post('/auth/accept-invite', { token, password: TEST_PASSWORD }),
  );
}

/** A new team; gives its coordinator. */
export async function newOffice(server: RunningServer, displayName = 'Olga Office'): Promise<Member> {
  const team = { teamName: 'Sample Racing', homeCurrency: 'EUR', email: freshEmail(), displayName };
  return acceptInvite(server.url, (await createTeam(server.services, team)).token);
}

/** Invites someone, who accepts. Crew unless `details` says otherwise. */
export async function newMember(
  office: ApiClient,
  displayName: string,
  details: Partial<NewPerson> = {},
): Promise<Member> {
  const { token } = await office.post('/invites', {
    email: freshEmail(),
    displayName,
    role: 'crew',
    ...details,
  });
  return acceptInvite(office.url, token);
}

export function newWeekend(office: ApiClient, details: Partial<NewWeekend> = {}): Promise<Weekend> {
  const dates = { timezone: 'Europe/London', startDate: '2027-07-02', endDate: '2027-07-04' };
  return office.post('/weekends', { name: 'British round', venue: 'Silverstone', ...dates, ...details });
}

export function newItem(
  office: ApiClient,
  weekendId: string,
  details: Partial<NewItem> = {},
): Promise<ItineraryItem> {
  const call = { type: 'callTime', title: 'Lobby call', startAt: '2027-07-02T06:40' };
  return office.post(`/weekends/${weekendId}/itinerary`, { ...call, ...details });
}

/** Edits the plan as the board does: live, or with `into: 'draft'` as the first step of a draft. */
export async function editPlan(
  office: ApiClient,
  weekendId: string,
  edit: (plan: Plan) => Plan,
  into: 'changes' | 'draft' = 'changes',
): Promise<HistoryEntry> {
  const { plan } = await office.get(`/weekends/${weekendId}/plan`);
  const changeSet = {
    id: randomUUID(),
    summary: 'Edited the plan',
    operations: operationsBetween(plan, edit(plan)),
  };
  return office.post(`/weekends/${weekendId}/${into}`, changeSet);
}
