import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficeExpensesScreen(): ReactElement {
  return <ScreenFrame title="Expenses" />;
}
