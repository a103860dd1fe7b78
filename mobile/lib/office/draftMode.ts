import { draftingSwitched } from '@/store/slices/choicesSlice';
import { runtime } from '../runtime';

export function chooseDrafting(weekendId: string, on: boolean): void {
  runtime.store.dispatch(draftingSwitched({ weekendId, on }));
}
