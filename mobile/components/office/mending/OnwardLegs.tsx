import { airportsBetween, waysOn } from '@crew-travel/contract/mending/continuing';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { addDays } from '@crew-travel/contract/time/time';
import type { ReactElement } from 'react';
import { Card, FieldShell } from '@/components/core';
import { formOf, withZone } from '@/lib/board/itemForm';
import type { OfficeView } from '@/lib/office/officeView';
import { ChosenLegs } from './ChosenLegs';
import { LegChoices } from './LegChoices';

interface Props {
  here: OfficeView;
  next: OfficeView;
  legs: PlanItem[];
  onChange: (legs: PlanItem[]) => void;
}

export function OnwardLegs({ here, next, legs, onChange }: Props): ReactElement {
  const plans = { here: here.live, next: next.live };
  const [from, to] = [here.live.weekend, next.live.weekend];
  const airports = airportsBetween(plans);
  const dayAfter = addDays(from.endDate, 1);
  const title = `${from.venue || from.name} to ${to.venue || to.name}`;
  const road = withZone(formOf({ type: 'transfer', title }, dayAfter), 'start', from.timezone);
  return (
    <FieldShell label="How they get there">
      <Card flush>
        {legs.length > 0 ? (
          <ChosenLegs
            office={next}
            legs={legs}
            goal={airports.to}
            others={plans.here.items}
            onChange={onChange}
          />
        ) : (
          <LegChoices
            planned={waysOn(plans)}
            fresh={{
              'A new flight': formOf({ type: 'flight', ...airports }, dayAfter),
              'By road or rail': {
                ...road,
                end: { ...road.end, zone: { zone: to.timezone, zoneSource: 'weekend' } },
              },
            }}
            weekendZone={to.timezone}
            onChoose={(leg) => onChange([leg])}
          />
        )}
      </Card>
    </FieldShell>
  );
}
