import { findingsLeft, proposalLines, type Topic } from '@crew-travel/contract/mending/proposal';
import {
  planAfterRebooking,
  strandedOn,
  type Rebooking,
  type Way,
} from '@crew-travel/contract/mending/rebook';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Card,
  Checkbox,
  EmptyState,
  FigureStrip,
  RowGroup,
  SectionHeading,
  StatusChip,
} from '@/components/core';
import { DeskColumns } from '@/components/office/imports/DeskColumns';
import { usePlanWriter } from '@/hooks/api/usePlan';
import { useStableIds } from '@/hooks/useStableIds';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { withStatus } from '@/lib/office/linkedPlan';
import type { OfficeView } from '@/lib/office/officeView';
import { isOnTeam, peopleDescriber } from '@/lib/office/peopleWords';
import { space } from '@/theme';
import { legName, LegRow } from './LegRow';
import { ProposalRow } from './ProposalRow';
import { StillOpen } from './StillOpen';
import { WayList } from './WayList';

const TOPICS: [Topic, string][] = [
  ['flights', 'Flights'],
  ['transfers', 'Transfers'],
  ['duties', 'Duties'],
  ['nights', 'Hotel nights'],
];

export function RebookForm({ office, lost }: { office: OfficeView; lost: PlanItem }): ReactElement {
  const navigation = useNavigation();
  const { plan, people, nameOf } = office;
  const weekendId = plan.weekend.id;
  const { submit, busy } = usePlanWriter(weekendId);
  const idFor = useStableIds();
  const [chosen, setChosen] = useState<Way[]>([]);
  const [mends, setMends] = useState<Rebooking['mends']>({ transfers: true, duties: true, nights: true });
  const { release } = useUnsavedGuard(chosen.length > 0 && lost.assigneeIds.length > 0);

  const planned = useMemo(() => withStatus(office), [office]);
  const stranded = strandedOn(planned, lost.id);
  const atRisk = strandedOn(planned, lost.id, ({ trouble }) => trouble?.kind === 'atRisk');
  // The plan cannot know of someone who overslept, so anyone aboard can be rebooked where nobody must be.
  const aboard = stranded.length + atRisk.length > 0 ? [...stranded, ...atRisk] : lost.assigneeIds;
  const passengerIds = people
    .filter((person) => isOnTeam(person) && aboard.includes(person.id))
    .map(({ id }) => id);
  const ways = chosen.map((way) => ({
    ...way,
    userIds: way.userIds.filter((id) => passengerIds.includes(id)),
  }));
  const movedIds = ways.flatMap(({ userIds }) => userIds);
  const leftIds = passengerIds.filter((id) => !movedIds.includes(id));
  const proposed =
    movedIds.length > 0 ? planAfterRebooking(planned, { flightId: lost.id, ways, mends }, idFor) : plan;
  const lines = movedIds.length > 0 ? proposalLines(plan, proposed) : [];
  const describe = peopleDescriber(people);
  const isCancelled = office.flightStatusByItem[lost.id]?.status === 'cancelled';

  const save = async (): Promise<void> => {
    const summary = `Rebooked ${countedPeople(movedIds.length)} from ${legName(lost)}`;
    if (!(await submit({ summary, operations: operationsBetween(plan, proposed), proposal: true }))) return;
    release();
    navigation.dispatch(StackActions.popTo('OfficeBoard', { weekendId }));
  };

  if (passengerIds.length === 0)
    return <EmptyState icon="checkmark-circle" title={`Nobody is left on ${legName(lost)}`} />;

  const side = (
    <>
      <Card flush>
        <LegRow
          leg={lost}
          trailing={
            stranded.length > 0 ? (
              <StatusChip tone="red" label={isCancelled ? 'Cancelled' : 'Missed'} />
            ) : (
              atRisk.length > 0 && <StatusChip tone="amber" label="At risk" />
            )
          }
        />
      </Card>
      <FigureStrip
        figures={[
          { label: 'Passengers', value: passengerIds.length },
          { label: 'Placed', value: movedIds.length },
          { label: 'Left', value: leftIds.length, attention: stranded.length > 0 && leftIds.length > 0 },
        ]}
      />
      <WayList {...{ office, lost, ways, passengerIds, leftIds }} onChange={setChosen} />
    </>
  );

  return (
    <DeskColumns side={side}>
      {movedIds.length === 0 ? (
        <EmptyState
          icon="git-branch"
          title="Choose flights, and who takes each"
          message="The transfers, duties and hotel nights that change will be listed here. Nobody is told until you publish."
        />
      ) : (
        <>
          {TOPICS.map(([topic, title]) => {
            const own = lines.filter((line) => line.topic === topic);
            const choice = topic !== 'flights' && (
              <Checkbox
                label={`Change ${title.toLowerCase()}`}
                checked={mends[topic]}
                onChange={(on) => setMends({ ...mends, [topic]: on })}
              />
            );
            return (
              <View key={topic} role="group" aria-label={title} style={styles.topic}>
                <SectionHeading title={title} trailing={choice} />
                {own.length > 0 ? (
                  <RowGroup>
                    {own.map((line, index) => (
                      <ProposalRow key={index} line={line} describe={describe} />
                    ))}
                  </RowGroup>
                ) : (
                  <AppText tone="quiet">These stay as they are.</AppText>
                )}
              </View>
            );
          })}
          <StillOpen
            findings={findingsLeft({ ...planned, plan: proposed }, [], [...movedIds, ...stranded], nameOf)}
          />
          <ActionButton
            label={`Rebook ${countedPeople(movedIds.length)} in a draft`}
            busy={busy}
            onPress={save}
          />
        </>
      )}
    </DeskColumns>
  );
}

const styles = StyleSheet.create({
  topic: { gap: space.sm },
});
