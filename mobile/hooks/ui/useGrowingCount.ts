import { startTransition, useEffect, useState } from 'react';

const STEP = 12;
/** Long enough for a tap to be answered between two steps. */
const PAUSE_MS = 120;

/** How many of a list's rows to draw: `first` at once, and the rest in steps that never hold up a tap. */
export function useGrowingCount(total: number, first: number): number {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count >= total) return undefined;
    const timer = setTimeout(() => startTransition(() => setCount(count + STEP)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count, total]);
  return count;
}
