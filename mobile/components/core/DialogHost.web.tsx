import type { ReactNode } from 'react';

/** A browser's modals stack by themselves. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
