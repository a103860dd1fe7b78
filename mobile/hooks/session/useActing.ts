import { useAppAction, useAppState } from '@/store/hooks';
import { driverChosen, viewAsStarted, type NamedPerson } from '@/store/slices/actingSlice';
import { useAccount } from './useAccount';

export interface Acting {
  /** Whose plan is on screen. */
  person: NamedPerson;
  /** Null when that is the account's own. */
  actingAs: NamedPerson | null;
  /** A coordinator's View as. */
  readOnly: boolean;
  withDraft: boolean;
  actFor(driver: NamedPerson | null): void;
  viewAs(person: NamedPerson, options?: { withDraft?: boolean }): void;
  stopActing(): void;
}

export function useActing(): Acting {
  const { user } = useAccount();
  const { person, readOnly, withDraft } = useAppState((state) => state.acting);
  const dispatch = useAppAction();
  return {
    person: person ?? user,
    actingAs: person,
    readOnly,
    withDraft,
    actFor: (driver) => void dispatch(driverChosen(driver)),
    viewAs: ({ id, displayName }, options) =>
      void dispatch(viewAsStarted({ person: { id, displayName }, withDraft: options?.withDraft ?? false })),
    stopActing: () => void dispatch(driverChosen(null)),
  };
}
