import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { counted } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { ActionButton, Chip, Cluster, FieldShell, Drawer } from '@/components/core';
import type { Board } from '@/hooks/board/useBoard';
import { useStableIds } from '@/hooks/useStableIds';
import { dayOf, daysOf } from '@/lib/board/boardDays';
import { itemsInWords, repeating } from '@/lib/board/bulkEdits';
import { dateText } from '@/lib/time/formats';

/** Teams arrive before a weekend's first day and leave after its last. */
const DAYS_AROUND = 2;

export function RepeatDrawer({ board, items }: { board: Board; items: PlanItem[] }): ReactElement {
  const { office, apply, busy, close } = board;
  const [chosen, setChosen] = useState<string[]>([]);
  const idFor = useStableIds();
  const days = daysOf(office.plan, DAYS_AROUND).filter((day) => items.some((item) => dayOf(item) !== day));
  return (
    <Drawer
      open
      small
      title={`Repeat ${itemsInWords(items)}`}
      onClose={close}
      footer={
        <ActionButton
          label={chosen.length ? `Repeat on ${counted(chosen.length, 'day')}` : 'Choose the days'}
          disabled={chosen.length === 0}
          busy={busy}
          onPress={() => apply(() => repeating(items, chosen, office.plan.items, idFor))}
        />
      }
    >
      <FieldShell
        label="Also on"
        hint="Copies keep the clock times and the people, but no seats or references."
      >
        <Cluster>
          {days.map((day) => (
            <Chip
              key={day}
              label={dateText(day)}
              selected={chosen.includes(day)}
              onPress={() =>
                setChosen(chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day])
              }
            />
          ))}
        </Cluster>
      </FieldShell>
    </Drawer>
  );
}
