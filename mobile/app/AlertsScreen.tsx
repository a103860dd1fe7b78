import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function AlertsScreen(): ReactElement {
  return <ScreenFrame title="Alerts" />;
}
