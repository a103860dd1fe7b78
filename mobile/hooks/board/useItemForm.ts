import type { ItemFields } from '@crew-travel/contract/plan/plan';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { readItemForm, type FormContext, type FormErrors, type ItemForm } from '@/lib/board/itemForm';
import { useAirports } from '../api/useAirports';

/** What each part of the item editor works with. */
export interface ItemFormState {
  form: ItemForm;
  change: Dispatch<SetStateAction<ItemForm>>;
  context: FormContext;
  /** Empty until a save has been tried. */
  errors: FormErrors;
}

interface ItemFormControls extends ItemFormState {
  dirty: boolean;
  /** An airport's zone is still being fetched. */
  waiting: boolean;
  /** The item, or undefined after showing what is wrong. */
  read: () => ItemFields | undefined;
}

export function useItemForm(initial: ItemForm, weekendZone: string, original?: ItemFields): ItemFormControls {
  const [form, change] = useState(initial);
  const [tried, setTried] = useState(false);
  const [from, to] = [useAirports(form.from), useAirports(form.to)];
  const context = { weekendZone, original, airportZones: { start: from.exact?.zone, end: to.exact?.zone } };
  return {
    form,
    change,
    context,
    errors: tried ? readItemForm(form, context).errors : {},
    dirty: !sameValue(form, initial),
    waiting: (from.searching && !form.start.zone) || (to.searching && !form.end.zone),
    read: () => {
      setTried(true);
      return readItemForm(form, context).item;
    },
  };
}
