import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/core';
import type { Board } from '@/hooks/board/useBoard';
import { daysOf } from '@/lib/board/boardDays';
import { dateText } from '@/lib/time/formats';

const EVERY_DAY = { value: '', label: 'All days' };

export function DayChoice({ board, onChosen }: { board: Board; onChosen?: () => void }): ReactElement {
  const { office, filter, actions } = board;
  const options = [EVERY_DAY, ...daysOf(office.plan).map((value) => ({ value, label: dateText(value) }))];
  const choose = (day: string): void => {
    actions.filterBy({ day: day || null });
    onChosen?.();
  };
  return <ChoiceField label="Day" options={options} value={filter.day ?? ''} onChange={choose} />;
}
