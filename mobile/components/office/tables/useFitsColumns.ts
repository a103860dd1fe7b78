import { useIsWide } from '@/hooks/ui/useIsWide';
import { useTextScale } from '@/theme';

const MOST_SCALE = 1.25;

/** Whether a table has room for its columns. With large text, a laptop gets the phone's rows. */
export function useFitsColumns(): boolean {
  const wide = useIsWide();
  return useTextScale() <= MOST_SCALE && wide;
}
