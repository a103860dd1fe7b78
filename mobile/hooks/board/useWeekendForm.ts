import type { Plan } from '@crew-travel/contract/plan/plan';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { useState } from 'react';
import {
  readWeekendForm,
  weekendFormOf,
  type WeekendForm,
  type WeekendReading,
} from '@/lib/office/weekendForm';
import { useUnsavedGuard } from '../useUnsavedGuard';

interface WeekendFormControls {
  form: WeekendForm;
  /** Empty until a save has been tried. */
  errors: WeekendReading['errors'];
  onChange: (part: Partial<WeekendForm>) => void;
  read: () => WeekendReading;
  /** Lets the screen be left without the question about unsaved typing. */
  release: () => void;
}

export function useWeekendForm(plan?: Plan): WeekendFormControls {
  const [opened] = useState(plan?.weekend);
  const [form, setForm] = useState(() => weekendFormOf(opened));
  const [tried, setTried] = useState(false);
  const { release } = useUnsavedGuard(!sameValue(form, weekendFormOf(opened)));
  const reading = (): WeekendReading => readWeekendForm(form, plan && opened && { ...plan, weekend: opened });
  return {
    form,
    release,
    errors: tried ? reading().errors : {},
    onChange: (part) => setForm((old) => ({ ...old, ...part })),
    read: () => {
      setTried(true);
      return reading();
    },
  };
}
