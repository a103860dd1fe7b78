import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function ExpensesScreen(): ReactElement {
  return <ScreenFrame title="Expenses" />;
}
