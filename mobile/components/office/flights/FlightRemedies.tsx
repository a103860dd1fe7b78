import { delayProposals } from '@crew-travel/contract/journey/linkedDelays';
import { strandedOn } from '@crew-travel/contract/mending/rebook';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { operationsFor } from '@crew-travel/contract/plan/planOperations';
import { countedPeople, plural } from '@crew-travel/contract/text/counts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/core';
import { MovesNotice } from '@/components/office/fields/MovesNotice';
import { usePlanWriter } from '@/hooks/api/usePlan';
import { withStatus } from '@/lib/office/linkedPlan';
import type { OfficeView } from '@/lib/office/officeView';

/** What the office can do about a flight's news: move what is linked to it, or rebook its passengers. */
export function FlightRemedies({ office, item }: { office: OfficeView; item: PlanItem }): ReactElement {
  const navigation = useNavigation();
  const planned = withStatus(office);
  const weekendId = planned.plan.weekend.id;
  const { submit } = usePlanWriter(weekendId);
  const moves =
    delayProposals(planned.plan, planned.statusByItem).find(({ flight }) => flight.id === item.id)?.moves ??
    [];
  const stranded = strandedOn(planned, item.id).length;
  const accept = (): void =>
    void submit({
      summary: `Moved what follows “${item.title}”`,
      operations: moves.flatMap(({ was, now }) => operationsFor('item', was, now)),
    });
  return (
    <>
      <MovesNotice
        tone="amber"
        title="Move what is linked to it?"
        moves={moves}
        action={{ label: plural(moves.length, 'Move it', 'Move them'), onPress: accept }}
      />
      {(stranded > 0 || office.flightStatusByItem[item.id]?.status === 'delayed') && (
        <ActionButton
          icon="git-branch"
          {...(stranded > 0
            ? { label: `Rebook ${countedPeople(stranded)}` }
            : { label: 'Rebook', kind: 'secondary' })}
          onPress={() => navigation.navigate('OfficeRebook', { weekendId, itemId: item.id })}
        />
      )}
    </>
  );
}
