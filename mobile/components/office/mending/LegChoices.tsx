import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { useState, type ReactElement } from 'react';
import { ListRow, StatusChip } from '@/components/core';
import type { ItemForm } from '@/lib/board/itemForm';
import { LegDrawer } from './LegDrawer';
import { legName, LegRow } from './LegRow';

interface Props {
  planned: PlanItem[];
  /** The form that each kind of new leg starts from, by its label. */
  fresh: Record<string, ItemForm>;
  weekendZone: string;
  onChoose: (leg: PlanItem) => void;
}

export function LegChoices({ planned, fresh, weekendZone, onChoose }: Props): ReactElement {
  const [adding, setAdding] = useState<ItemForm>();
  return (
    <>
      {planned.map((leg) => (
        <LegRow
          key={leg.id}
          leg={leg}
          icon="add"
          accessibilityLabel={`Use ${legName(leg)}`}
          trailing={<StatusChip label={`${leg.assigneeIds.length} aboard`} />}
          onPress={() => onChoose(leg)}
        />
      ))}
      {Object.entries(fresh).map(([label, form]) => (
        <ListRow key={label} icon="add" title={label} onPress={() => setAdding(form)} />
      ))}
      {adding && (
        <LegDrawer
          initial={adding}
          weekendZone={weekendZone}
          onAdd={onChoose}
          onClose={() => setAdding(undefined)}
        />
      )}
    </>
  );
}
