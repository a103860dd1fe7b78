import { useEffect, useState } from 'react';

/** True once a condition has held for a while, and false again as soon as it ends. */
export function useHasLasted(holds: boolean, ms: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  if (hasLasted && !holds) setHasLasted(false);
  useEffect(() => {
    if (!holds) return undefined;
    const timer = setTimeout(() => setHasLasted(true), ms);
    return () => clearTimeout(timer);
  }, [holds, ms]);
  return hasLasted && holds;
}
