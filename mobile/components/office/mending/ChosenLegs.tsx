import { flightsOnFrom } from '@crew-travel/contract/mending/rebook';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/core';
import { formOf } from '@/lib/board/itemForm';
import { withStatus } from '@/lib/office/linkedPlan';
import type { OfficeView } from '@/lib/office/officeView';
import { LegChoices } from './LegChoices';
import { LegDrawer } from './LegDrawer';
import { legName, LegRow } from './LegRow';

interface Props {
  office: OfficeView;
  legs: PlanItem[];
  /** The airport to get to. Until the legs reach it, a connection is offered. */
  goal: string | null;
  /** Flights of another weekend that may be among the legs. They too are booked already, and not edited here. */
  others?: PlanItem[];
  onChange: (legs: PlanItem[]) => void;
}

export function ChosenLegs({ office, legs, goal, others = [], onChange }: Props): ReactElement {
  const [editing, setEditing] = useState<PlanItem>();
  const { items, weekend } = office.plan;
  const last = legs.at(-1);
  return (
    <>
      {legs.map((leg) => (
        <LegRow
          key={leg.id}
          leg={leg}
          actions={
            <>
              {![...items, ...others].some(({ id }) => id === leg.id) && (
                <IconButton
                  kind="bare"
                  icon="create"
                  label={`Edit ${legName(leg)}`}
                  onPress={() => setEditing(leg)}
                />
              )}
              {leg === last && (
                <IconButton
                  kind="bare"
                  icon="close"
                  label={`Do not use ${legName(leg)}`}
                  onPress={() => onChange(legs.slice(0, -1))}
                />
              )}
            </>
          }
        />
      ))}
      {last?.type === 'flight' && last.to !== goal && (
        <LegChoices
          planned={flightsOnFrom(withStatus(office), last)}
          fresh={{
            'A connecting flight': formOf(
              { type: 'flight', from: last.to, to: goal },
              (last.end ?? last.start).wall.slice(0, 10),
            ),
          }}
          weekendZone={weekend.timezone}
          onChoose={(leg) => onChange([...legs, leg])}
        />
      )}
      {editing && (
        <LegDrawer
          initial={formOf(editing)}
          weekendZone={weekend.timezone}
          onAdd={(edited) =>
            onChange(legs.map((leg) => (leg.id === editing.id ? { ...edited, id: leg.id } : leg)))
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
