import { movesBetween } from '@crew-travel/contract/plan/links';
import { momentMinutesLater } from '@crew-travel/contract/plan/moments';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { ReactElement } from 'react';
import { ActionButton, Chip, Cluster, Notice, Segmented, Drawer, TextField } from '@/components/core';
import { MovesNotice } from '@/components/office/fields/MovesNotice';
import type { Board } from '@/hooks/board/useBoard';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { itemsInWords, moving } from '@/lib/board/bulkEdits';
import { applyLinked } from '@/lib/office/linkedPlan';
import { instantText } from '@/lib/time/formats';

const USUAL_MINUTES = ['5', '10', '15', '30', '60'];
const MOST_MINUTES = 7 * 24 * 60;
const DIRECTIONS = [
  { value: 'earlier', label: 'Earlier' },
  { value: 'later', label: 'Later' },
] as const;

export function MoveDrawer({ board, items }: { board: Board; items: PlanItem[] }): ReactElement {
  const { office, apply, busy, close } = board;
  const wide = useIsWide();
  const form = useCheckedForm({ direction: 'later' as 'earlier' | 'later', typed: '' });
  const { direction, typed } = form.values;
  const size = /^\d+$/.test(typed.trim()) ? Number(typed) : 0;
  const minutes = size > 0 && size <= MOST_MINUTES ? size * (direction === 'later' ? 1 : -1) : 0;
  const read = (): number => {
    if (minutes === 0) throw new FieldError('typed', `Enter whole minutes, from 1 to ${MOST_MINUTES}.`);
    return minutes;
  };
  const move = (): Promise<boolean> => form.submit(read, (by) => apply(() => moving(items, by)));
  const [first] = items;
  const { edited, plan } = applyLinked(office, moving(items, minutes).operations);

  const type = (text: string): void => {
    if (/^[+-]/.test(text)) form.change({ direction: text.startsWith('-') ? 'earlier' : 'later' });
    form.change({ typed: text.replace(/^[+-]/, '') });
  };

  return (
    <Drawer
      open
      small
      title={`Move ${itemsInWords(items)}`}
      onClose={close}
      footer={<ActionButton label="Move" busy={busy} onPress={move} />}
    >
      <Segmented label="Direction" options={DIRECTIONS} {...form.choice('direction')} />
      <TextField
        mono
        label="Minutes"
        inputMode="numeric"
        autoFocus={wide}
        {...form.text('typed')}
        onChangeText={type}
        onSubmitEditing={move}
      />
      <Cluster>
        {USUAL_MINUTES.map((usual) => (
          <Chip
            key={usual}
            label={usual}
            accessibilityLabel={`${usual} min`}
            onPress={() => form.change({ typed: usual })}
          />
        ))}
      </Cluster>
      {first && minutes !== 0 && (
        <Notice
          icon="time"
          title={first.title}
          message={`Now ${instantText(momentMinutesLater(first.start, minutes).at, first.start.zone)}\nWas ${instantText(first.start.at, first.start.zone)}`}
        />
      )}
      <MovesNotice moves={movesBetween(edited.items, plan.items)} />
    </Drawer>
  );
}
