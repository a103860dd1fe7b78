import type { ReactElement } from 'react';
import { EmptyState } from '@/components/core';

export function PdfFailed(): ReactElement {
  return (
    <EmptyState
      icon="warning"
      title="This PDF could not be shown"
      message="It may be damaged or have a password."
    />
  );
}
