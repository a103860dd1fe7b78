import { createSlot } from '../feedback/slot';

/** The weekends on which drafting was switched on. A draft with edits in it needs no switch. */
export const draftingChosen = createSlot<readonly string[]>([]);

export function chooseDrafting(weekendId: string, on: boolean): void {
  const others = draftingChosen.read().filter((id) => id !== weekendId);
  draftingChosen.write(on ? [...others, weekendId] : others);
}
