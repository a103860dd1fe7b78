import { createContext, useContext } from 'react';

export const WeekendIdContext = createContext<string | null>(null);

/** The weekend whose tabs are on screen. */
export function useWeekendId(): string {
  const weekendId = useContext(WeekendIdContext);
  if (weekendId === null) throw new Error('useWeekendId works only inside the tabs of a weekend');
  return weekendId;
}
