import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/core';

export function PdfFailed({ children }: { children?: ReactNode }): ReactElement {
  return (
    <EmptyState
      icon="warning"
      title="This PDF could not be shown"
      message="It may be damaged or have a password."
    >
      {children}
    </EmptyState>
  );
}
