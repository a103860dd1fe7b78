import { useTextScale } from '@/theme';

/** Larger text gets more lines, so that it is cut no sooner. */
export function useLineLimit(lines: number | undefined): number | undefined {
  const textScale = useTextScale();
  return lines && Math.ceil(lines * Math.max(1, textScale));
}
