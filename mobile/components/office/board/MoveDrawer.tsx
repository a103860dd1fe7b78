import { momentMinutesLater } from '@crew-travel/contract/plan/moments';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { instantInWords } from '@crew-travel/contract/time/time';
import { useState, type ReactElement } from 'react';
import { ActionButton, Chip, Cluster, Notice, Segmented, Drawer, TextField } from '@/components/core';
import { useIsWide } from '@/hooks/useIsWide';
import { itemsInWords } from '@/lib/board/bulkEdits';

const USUAL_MINUTES = ['5', '10', '15', '30', '60'];
const MOST_MINUTES = 7 * 24 * 60;
const DIRECTIONS = [
  { value: 'earlier', label: 'Earlier' },
  { value: 'later', label: 'Later' },
] as const;

interface Props {
  items: PlanItem[];
  busy: boolean;
  onMove: (minutes: number) => void;
  onClose: () => void;
}

export function MoveDrawer({ items, busy, onMove, onClose }: Props): ReactElement {
  const wide = useIsWide();
  const [direction, setDirection] = useState<'earlier' | 'later'>('later');
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const size = /^\d+$/.test(typed.trim()) ? Number(typed) : 0;
  const minutes = size > 0 && size <= MOST_MINUTES ? size * (direction === 'later' ? 1 : -1) : 0;
  const move = (): void => (minutes === 0 ? setTried(true) : onMove(minutes));
  const [first] = items;

  const type = (text: string): void => {
    if (/^[+-]/.test(text)) setDirection(text.startsWith('-') ? 'earlier' : 'later');
    setTyped(text.replace(/^[+-]/, ''));
  };

  return (
    <Drawer
      open
      small
      title={`Move ${itemsInWords(items)}`}
      onClose={onClose}
      footer={<ActionButton label="Move" busy={busy} onPress={move} />}
    >
      <Segmented label="Direction" options={DIRECTIONS} value={direction} onChange={setDirection} />
      <TextField
        mono
        label="Minutes"
        inputMode="numeric"
        autoFocus={wide}
        value={typed}
        error={tried && minutes === 0 ? `Enter whole minutes, from 1 to ${MOST_MINUTES}.` : undefined}
        onChangeText={type}
        onSubmitEditing={move}
      />
      <Cluster>
        {USUAL_MINUTES.map((usual) => (
          <Chip
            key={usual}
            label={usual}
            accessibilityLabel={`${usual} min`}
            onPress={() => setTyped(usual)}
          />
        ))}
      </Cluster>
      {first && minutes !== 0 && (
        <Notice
          icon="time"
          title={first.title}
          message={`Now ${instantInWords(momentMinutesLater(first.start, minutes).at, first.start.zone)}\nWas ${instantInWords(first.start.at, first.start.zone)}`}
        />
      )}
    </Drawer>
  );
}
