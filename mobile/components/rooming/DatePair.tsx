import type { ReactElement, ReactNode } from 'react';
import { FieldPair } from '@/components/office/FieldPair';
import { useIsWide } from '@/hooks/useIsWide';

/** Two dates side by side on a desk. Half of a phone's width would cut off the year. */
export function DatePair({ children }: { children: ReactNode }): ReactElement {
  return useIsWide() ? <FieldPair>{children}</FieldPair> : <>{children}</>;
}
