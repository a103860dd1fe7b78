import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** An id for each new record that stays the same across tries, so that a lost answer never adds it twice. */
export function useStableIds(): (key: string | number) => string {
  const [idFor] = useState(() => {
    const ids = new Map<string | number, string>();
    return (key: string | number): string => {
      const id = ids.get(key) ?? randomUUID();
      ids.set(key, id);
      return id;
    };
  });
  return idFor;
}
