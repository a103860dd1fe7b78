import type { ReactElement } from 'react';
import { AppText, Cluster, Initials, ListRow, StatusChip } from '@/components/core';
import { useAccount } from '@/hooks/session/useAccount';
import { useActing } from '@/hooks/session/useActing';
import { useNextStep } from '@/hooks/itinerary/useNextStep';
import { usePersonNews } from '@/hooks/itinerary/usePersonNews';
import type { NamedPerson } from '@/store/slices/actingSlice';
import { TroubleList } from './TroubleList';

interface Props {
  /** Null for the manager. */
  driver: NamedPerson | null;
  onChosen?: () => void;
}

/** Someone to switch to, with what would be a reason to. */
export function PersonChoice({ driver, onChosen }: Props): ReactElement {
  const { user } = useAccount();
  const { person, actFor } = useActing();
  const { id, displayName } = driver ?? user;
  const { nextWeekend, planNews, papersNeeded } = usePersonNews(driver?.id ?? null);
  const { step, troubles } = useNextStep(driver?.id ?? null);
  const onScreen = id === person.id;
  return (
    <ListRow
      title={driver ? displayName : 'Myself'}
      detail={nextWeekend}
      leading={<Initials name={displayName} strong={onScreen} />}
      onPress={() => {
        onChosen?.();
        actFor(driver && { id, displayName });
      }}
    >
      {step && (
        <>
          <AppText variant="noteStrong">{step.title}</AppText>
          <AppText variant="note">{step.when}</AppText>
        </>
      )}
      <TroubleList troubles={troubles} />
      {(onScreen || planNews || papersNeeded) && (
        <Cluster>
          {onScreen && <StatusChip label="On screen" />}
          {planNews && <StatusChip {...planNews} />}
          {papersNeeded && <StatusChip tone="amber" label="Papers needed" />}
        </Cluster>
      )}
    </ListRow>
  );
}
