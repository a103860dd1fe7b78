import { controlOf } from '@crew-travel/contract/plan/fields';
import { ITEM_FIELDS } from '@crew-travel/contract/plan/itemFields';
import type { ItemFields, PlanItem } from '@crew-travel/contract/plan/plan';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Divider, TextField } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { EdgeFields } from '@/components/office/itemEditor/EdgeFields';
import { useAirports } from '@/hooks/api/useWeekends';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { isFlightTimeMeant } from '@/lib/board/flightTimeQuestion';
import { readItemForm, TIME_FIELDS, type ItemForm } from '@/lib/board/itemForm';
import { refuseFields } from '@/lib/forms/faults';

interface Props {
  initial: ItemForm;
  weekendZone: string;
  onAdd: (leg: PlanItem) => void;
  onClose: () => void;
}

/** Asks the least that a new flight, or a journey by road, needs. Nothing is saved here. */
export function LegDrawer({ initial, weekendZone, onAdd, onClose }: Props): ReactElement {
  const wide = useIsWide();
  const form = useCheckedForm(initial, TIME_FIELDS);
  const { values, change, errors } = form;
  const [from, to] = [useAirports(values.from).exact, useAirports(values.to).exact];
  const context = { weekendZone, airportZones: { start: from?.zone, end: to?.zone } };
  const flies = values.type === 'flight';

  const read = (typed: ItemForm): ItemFields => {
    const title = flies ? `${from?.city ?? typed.from} to ${to?.city ?? typed.to}` : typed.title;
    const { item, errors: faults } = readItemForm({ ...typed, title }, context);
    const missing = {
      ...(flies && !typed.from.trim() && { from: 'Enter the airport.' }),
      ...(flies && !typed.to.trim() && { to: 'Enter the airport.' }),
      ...(typed.end.time === '' && { endAt: 'Enter a time: transfers and hotel nights go by it.' }),
    };
    return item && Object.keys(missing).length === 0 ? item : refuseFields({ ...faults, ...missing });
  };
  const add = async (item: ItemFields): Promise<boolean> => {
    if (!(await isFlightTimeMeant(item, null, [from, to]))) return false;
    onAdd({ ...item, id: randomUUID() });
    return true;
  };
  const submit = (): Promise<boolean> => form.submit(read, add);
  const edge = {
    form: values,
    change,
    context,
    errors,
    near: initial.start.date,
    onSubmit: async () => (await submit()) && onClose(),
  };

  return (
    <FormDrawer
      title={flies ? 'New flight' : 'By road or rail'}
      form={form}
      submitLabel={flies ? 'Use this flight' : 'Use this journey'}
      onSubmit={submit}
      onClose={onClose}
    >
      <FieldPair ratio={1.9}>
        {(flies ? (['flightIata', 'terminal'] as const) : (['title', 'vehicle'] as const)).map(
          (name, index) => (
            <TextField
              key={name}
              autoFocus={wide && index === 0}
              {...controlOf(ITEM_FIELDS[name])}
              {...form.text(name)}
            />
          ),
        )}
      </FieldPair>
      <EdgeFields {...edge} edge="start" />
      <Divider />
      <EdgeFields {...edge} edge="end" />
    </FormDrawer>
  );
}
