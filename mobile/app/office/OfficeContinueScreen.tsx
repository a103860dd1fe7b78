import { compareText } from '@crew-travel/contract/plan/planRecords';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ChoiceField, EmptyState } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { ContinueForm } from '@/components/office/mending/ContinueForm';
import { useOfficePlan } from '@/hooks/api/usePlan';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import type { OfficeView } from '@/lib/office/officeView';

/** A team that runs two series may have another's round in between. */
const MOST_OFFERED = 3;

interface Choice {
  value: string;
  label: string;
}

function OnTo({ here, choices }: { here: OfficeView; choices: [Choice, ...Choice[]] }): ReactElement {
  const [nextId, setNextId] = useState(choices[0].value);
  const { office: next, ...read } = useOfficePlan(nextId);
  const weekendChoice = <ChoiceField label="On to" options={choices} value={nextId} onChange={setNextId} />;
  return next ? (
    <ContinueForm key={nextId} {...{ here, next, weekendChoice }} />
  ) : (
    <ReadState reads={[{ data: next, ...read }]} />
  );
}

export default function OfficeContinueScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const navigation = useNavigation();
  const weekends = useOfficeWeekends();
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Continue to the next weekend" width="desk">
      {(here) => {
        if (!weekends.data) return <ReadState reads={[weekends]} />;
        const [first, ...others] = weekends.data
          .filter(({ startDate }) => startDate > here.live.weekend.endDate)
          .sort((a, b) => compareText(a.startDate, b.startDate))
          .slice(0, MOST_OFFERED)
          .map(({ id, name }) => ({ value: id, label: name }));
        return first ? (
          <OnTo here={here} choices={[first, ...others]} />
        ) : (
          <EmptyState
            icon="calendar"
            title="There is no later weekend yet"
            action={{ label: 'New weekend', onPress: () => navigation.navigate('OfficeNewWeekend') }}
          />
        );
      }}
    </PlanFrame>
  );
}
