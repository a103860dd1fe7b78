import type { PendingDeletion } from '@crew-travel/contract/deletion';
import type { Holding, IssuedLink, NewPerson, Person } from '@crew-travel/contract/people';
import type { Weekend, WeekendCopy } from '@crew-travel/contract/weekends';
import type { ApiClient } from '@/lib/api/client';
import { teamPaths } from '@/lib/api/paths/team';
import { useOfficeAction } from './useOfficeAction';
import { useOfficeRead } from './useOfficeRead';
import { useOnlineWrite } from './useOnlineWrite';
import type { Read } from './useRead';

export function usePeople(): Read<Person[]> {
  return useOfficeRead(teamPaths.people);
}

export function useHoldings(userId: string): Read<Holding[]> {
  return useOfficeRead(`${teamPaths.person(userId)}/holdings`);
}

export function useDeletions(): Read<PendingDeletion[]> {
  return useOfficeRead(teamPaths.deletions);
}

/** The writes behind the person form. Their failures are left to the form, which shows them by field. */
export function usePersonWrites(): {
  add: (person: NewPerson) => Promise<Person>;
  invite: (person: NewPerson) => Promise<IssuedLink>;
  edit: (userId: string, changes: Partial<NewPerson>) => Promise<Person>;
} {
  const { mutateAsync } = useOnlineWrite((api, write: (api: ApiClient) => Promise<unknown>) => write(api), {
    refresh: [teamPaths.people],
  });
  const write = <Result>(send: (api: ApiClient) => Promise<Result>) => mutateAsync(send) as Promise<Result>;
  return {
    add: (person) => write((api) => api.post(teamPaths.people, person)),
    invite: (person) => write((api) => api.post(teamPaths.invites, person)),
    edit: (userId, changes) => write((api) => api.patch(teamPaths.person(userId), changes)),
  };
}

type Outcome<Result> = Promise<{ result: Result } | undefined>;

export interface TeamActions {
  issueLink: (userId: string, kind: 'invite' | 'reset-link') => Outcome<IssuedLink>;
  revokeInvite: (userId: string) => Outcome<unknown>;
  setActive: (userId: string, active: boolean) => Outcome<Person>;
  mailInvites: () => Outcome<IssuedLink[]>;
  erase: (userId: string) => Outcome<unknown>;
  busy: boolean;
}

export function useTeamActions(): TeamActions {
  const { run, busy } = useOfficeAction(teamPaths.people, teamPaths.deletions);
  return {
    busy,
    issueLink: (userId, kind) => run((api) => api.post(`${teamPaths.person(userId)}/${kind}`)),
    revokeInvite: (userId) => run((api) => api.delete(`${teamPaths.person(userId)}/invite`)),
    setActive: (userId, active) =>
      run((api) => api.post(`${teamPaths.person(userId)}/${active ? 'reactivate' : 'deactivate'}`)),
    mailInvites: () => run((api) => api.post(teamPaths.mailInvites)),
    erase: (userId) => run((api) => api.post(`${teamPaths.deletions}/${userId}`)),
  };
}

export function useCopyWeekend(weekendId: string): (copy: WeekendCopy) => Promise<Weekend> {
  return useOnlineWrite((api, copy: WeekendCopy) => api.post<Weekend>(teamPaths.copy(weekendId), copy), {
    refresh: ['/weekends'],
  }).mutateAsync;
}
