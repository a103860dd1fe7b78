import { startTransition, useEffect, useState } from 'react';
import { whenIdle } from '@/lib/loading/whenIdle';

const STEP = 12;

/** How many of a list's rows to draw: `first` at once, and the rest in steps that never hold up a tap. */
export function useGrowingCount(total: number, first: number): number {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count >= total) return undefined;
    return whenIdle(() => startTransition(() => setCount(count + STEP)));
  }, [count, total]);
  return count;
}
