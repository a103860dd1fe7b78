import { useEffect, useState } from 'react';

const PAUSE_MS = 60;

/**
 * Follows typed text once it has stopped changing, so that typing never waits for a long list.
 * `useDeferredValue` will not do: FlashList lays its rows out while rendering, and fails if that render is dropped.
 */
export function useSettled(value: string): string {
  const [settled, setSettled] = useState(value);
  if (value === '' && settled !== '') setSettled('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value === '' ? value : settled;
}
