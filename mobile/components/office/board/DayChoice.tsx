import type { Plan } from '@crew-travel/contract/plan/plan';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/core';
import { daysOf } from '@/lib/board/boardDays';
import { dateText } from '@/lib/time/formats';

const EVERY_DAY = { value: '', label: 'All days' };

interface Props {
  plan: Plan;
  day: string | null;
  onChange: (day: string | null) => void;
}

export function DayChoice({ plan, day, onChange }: Props): ReactElement {
  const options = [EVERY_DAY, ...daysOf(plan).map((value) => ({ value, label: dateText(value) }))];
  return (
    <ChoiceField
      label="Day"
      options={options}
      value={day ?? ''}
      onChange={(value) => onChange(value || null)}
    />
  );
}
