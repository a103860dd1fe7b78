import { useDeferredValue } from 'react';

const SCREENFUL = 10;

/** The first rows of a list at once, and the rest a moment later, drawn without holding up a tap. */
export function useFirstScreenful<Row>(rows: readonly Row[]): readonly Row[] {
  return useDeferredValue(true, false) ? rows : rows.slice(0, SCREENFUL);
}
