import type { PendingDeletion } from '@crew-travel/contract/people/deletion';
import type { Holding, IssuedLink, NewPerson, Person } from '@crew-travel/contract/people/people';
import type { Correction } from '@crew-travel/contract/people/peopleReview';
import { useMemo, useRef, useState } from 'react';
import type { ApiClient } from '@/lib/api/client';
import { isOffline } from '@/lib/api/errors';
import { travelPaths } from '@/lib/api/travelPaths';
import { namesOf, type NameOf } from '@/lib/office/officeView';
import { travelKeys } from '@/lib/query/travelKeys';
import { runtime } from '@/lib/runtime';
import { useOfficeAction, type Outcome, type Send } from './useWrite';
import { useOfficeRead, type Read } from './useRead';

export function usePeople(): Read<Person[]> {
  return useOfficeRead(travelKeys.people);
}

/** Whether the team would have no travel office without this account. */
export function useIsLastCoordinator({ id, role }: Pick<Person, 'id' | 'role'>): boolean {
  const { data: people } = useOfficeRead(travelKeys.people, role === 'coordinator');
  const isSuccessor = (other: Person): boolean =>
    other.id !== id && other.role === 'coordinator' && other.state === 'active' && !other.deletionRequestedAt;
  return role === 'coordinator' && people !== undefined && !people.some(isSuccessor);
}

export function useHoldings(userId: string): Read<Holding[]> {
  return useOfficeRead(travelKeys.holdings(userId));
}

export function useDeletions(): Read<PendingDeletion[]> {
  return useOfficeRead(travelKeys.deletions);
}

const knownAs = ({ email, displayName }: NewPerson): string => email || displayName;

/** The writes behind the person form. Their failures are left to the form, which shows them by field. */
export function usePersonWrites(people: readonly Person[]): {
  /** Gives their id. */
  add: (person: NewPerson) => Promise<string>;
  invite: (person: NewPerson) => Promise<IssuedLink>;
  edit: (userId: string, changes: Partial<NewPerson>) => Promise<Person>;
} {
  const { write } = useOfficeAction(travelKeys.people);
  const [knownIds] = useState(() => new Set(people.map(({ id }) => id)));
  const unanswered = useRef(new Set<string>());

  /** After a try with no answer, the person may be there already. They are then brought up to date, not refused. */
  const once = <Result>(
    person: NewPerson,
    create: Send<Result>,
    resume: (api: ApiClient, id: string) => Promise<Result>,
  ) =>
    write(async (api) => {
      const team = unanswered.current.has(knownAs(person))
        ? await api.get<Person[]>(travelPaths.people.all)
        : [];
      const added = team.find((other) => knownAs(other) === knownAs(person) && !knownIds.has(other.id));
      if (added) return api.patch(travelPaths.people.one(added.id), person).then(() => resume(api, added.id));
      return create(api).catch((error: unknown) => {
        if (isOffline(error)) unanswered.current.add(knownAs(person));
        throw error;
      });
    });

  return {
    add: (person) =>
      once(
        person,
        async (api) => (await api.post<Person>(travelPaths.people.all, person)).id,
        async (_api, id) => id,
      ),
    invite: (person) =>
      once<IssuedLink>(
        person,
        (api) => api.post(travelPaths.people.invites, person),
        (api, id) => api.post(travelPaths.people.link(id, 'invite')),
      ),
    edit: (userId, changes) => write((api) => api.patch(travelPaths.people.one(userId), changes)),
  };
}

export interface TeamActions {
  issueLink: (userId: string, kind: 'invite' | 'reset-link') => Outcome<IssuedLink>;
  revokeInvite: (userId: string) => Outcome<unknown>;
  setActive: (userId: string, active: boolean) => Outcome<Person>;
  mailInvites: () => Outcome<IssuedLink[]>;
  erase: (userId: string) => Outcome<unknown>;
  finishReview: (corrections: Correction[]) => Outcome<IssuedLink[]>;
  busy: boolean;
}

export function useTeamActions(): TeamActions {
  const { run, busy } = useOfficeAction(travelKeys.people, travelKeys.deletions);
  return {
    busy,
    issueLink: (userId, kind) => run((api) => api.post(travelPaths.people.link(userId, kind))),
    revokeInvite: (userId) => run((api) => api.delete(travelPaths.people.link(userId, 'invite'))),
    setActive: (userId, active) => run((api) => api.post(travelPaths.people.setActive(userId, active))),
    mailInvites: () => run((api) => api.post(travelPaths.people.mailInvites)),
    erase: (userId) => run((api) => api.post(travelPaths.people.erase(userId))),
    finishReview: (corrections) =>
      run((api) =>
        api
          .post<IssuedLink[]>(travelPaths.people.review, { corrections })
          .finally(() => runtime.session.refreshAccount().catch(() => undefined)),
      ),
  };
}

export function useTeamNames(): { people: Person[]; nameOf: NameOf } {
  const { data } = usePeople();
  return useMemo(() => ({ people: data ?? [], nameOf: data ? namesOf(data) : () => '…' }), [data]);
}
