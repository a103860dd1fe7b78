import { plansAfterContinuing, type Continuation } from '@crew-travel/contract/mending/continuing';
import { findingsLeft, isRemoval, proposalLines } from '@crew-travel/contract/mending/proposal';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { dotted } from '@crew-travel/contract/text/dotted';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActionButton, EmptyState, Note, Notice, RowGroup, SectionHeading } from '@/components/core';
import { PeopleField } from '@/components/office/fields/PeopleField';
import { DeskColumns } from '@/components/office/imports/DeskColumns';
import { usePairedChange } from '@/hooks/api/usePlan';
import { useStableIds } from '@/hooks/useStableIds';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { withStatus } from '@/lib/office/linkedPlan';
import type { OfficeView } from '@/lib/office/officeView';
import { peopleDescriber } from '@/lib/office/peopleWords';
import { OnwardLegs } from './OnwardLegs';
import { ProposalRow } from './ProposalRow';
import { StillOpen } from './StillOpen';

interface Props {
  here: OfficeView;
  next: OfficeView;
  weekendChoice: ReactNode;
}

function proposalOf(
  here: OfficeView,
  next: OfficeView,
  continuation: Continuation,
  idFor: (key: string) => string,
) {
  const { userIds, legs } = continuation;
  if (userIds.length === 0 || legs.length === 0) return { lines: [], findings: [] };
  const plans = { here: here.live, next: next.live };
  const after = plansAfterContinuing(plans, continuation, idFor);
  const lines = (['here', 'next'] as const).flatMap((side) =>
    proposalLines(plans[side], after[side]).map((line) => ({
      ...line,
      detail: dotted(plans[side].weekend.name, line.detail),
    })),
  );
  const [first, second] = [
    withStatus({ ...here, plan: after.here }),
    withStatus({ ...next, plan: after.next }),
  ];
  const findings = [
    ...findingsLeft(first, [second], userIds, here.nameOf),
    ...findingsLeft(second, [first], userIds, here.nameOf),
  ];
  return { after, lines, findings };
}

export function ContinueForm(props: Props): ReactElement {
  // Saving changes both plans under the form, which is no reason to propose anew.
  const [asSaved, setAsSaved] = useState<Props>();
  const { here, next, weekendChoice } = asSaved ?? props;
  const navigation = useNavigation();
  const plans = { here: here.live, next: next.live };
  const [from, to] = [plans.here.weekend, plans.next.weekend];
  const { submit, busy } = usePairedChange(from.id);
  const idFor = useStableIds();
  const [userIds, setUserIds] = useState<string[]>([]);
  const [legs, setLegs] = useState<PlanItem[]>([]);
  const { release } = useUnsavedGuard(legs.length > 0);
  const drafted = [here, next].find(({ draft }) => draft.length > 0)?.live.weekend;

  const { after, lines, findings } = useMemo(
    () => proposalOf(here, next, { userIds, legs }, idFor),
    [here, next, userIds, legs, idFor],
  );
  const describe = peopleDescriber(here.people);

  const save = async (): Promise<void> => {
    setAsSaved(props);
    const saved = await submit({
      summary: `${countedPeople(userIds.length)} straight on from ${from.name} to ${to.name}`,
      operations: operationsBetween(plans.here, (after ?? plans).here),
      alongWith: { weekendId: to.id, operations: operationsBetween(plans.next, (after ?? plans).next) },
    });
    if (!saved) return setAsSaved(undefined);
    release();
    navigation.dispatch(StackActions.popTo('OfficeBoard', { weekendId: from.id }));
  };

  const side = (
    <>
      {weekendChoice}
      <PeopleField
        label="Who goes straight on"
        people={here.people.filter(({ id }) => here.partyIds.has(id))}
        items={plans.here.items}
        value={userIds}
        detailOf={({ id }) => (next.partyIds.has(id) ? undefined : `Not on ${to.name} yet`)}
        onChange={setUserIds}
      />
      <OnwardLegs here={here} next={next} legs={legs} onChange={setLegs} />
    </>
  );

  return (
    <>
      {drafted && (
        <Notice
          tone="amber"
          title={`Publish or discard your draft of ${drafted.name} first`}
          message="This changes both live plans at once, and would leave out whatever is only in a draft."
          action={{
            label: 'Open it',
            onPress: () => navigation.navigate('OfficeBoard', { weekendId: drafted.id }),
          }}
        />
      )}
      <DeskColumns side={side}>
        {lines.length === 0 ? (
          <EmptyState
            icon="arrow-forward"
            title={after ? 'They go straight on already' : 'Choose who goes on, and how'}
            message="Their flights home and out are replaced, and the nights between are covered. It is all listed here first."
          />
        ) : (
          <>
            {[true, false].map((removes) => {
              const own = lines.filter((line) => isRemoval(line) === removes);
              return (
                own.length > 0 && (
                  <Fragment key={String(removes)}>
                    <SectionHeading title={removes ? 'What is removed' : 'What takes its place'} />
                    <RowGroup>
                      {own.map((line, index) => (
                        <ProposalRow key={index} line={line} describe={describe} />
                      ))}
                    </RowGroup>
                  </Fragment>
                )
              );
            })}
            <StillOpen findings={findings} />
            <Note>
              Both weekends change together, and those concerned are told at once. Undo, in either, takes back
              both.
            </Note>
            <ActionButton
              label="Change both weekends"
              busy={busy}
              disabled={drafted !== undefined}
              onPress={save}
            />
          </>
        )}
      </DeskColumns>
    </>
  );
}
