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
  actFor(driver: NamedPerson | null): void;
  viewAs(person: NamedPerson): void;
  stopActing(): void;
}

export function useActing(): Acting {
  const { user } = useAccount();
  const { person, readOnly } = useAppState((state) => state.acting);
  const dispatch = useAppAction();
  return {
    person: person ?? user,
    actingAs: person,
    readOnly,
    actFor: (driver) => void dispatch(driverChosen(driver)),
    viewAs: ({ id, displayName }) => void dispatch(viewAsStarted({ id, displayName })),
    stopActing: () => void dispatch(driverChosen(null)),
  };
}
