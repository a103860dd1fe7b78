import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function SettingsScreen(): ReactElement {
  return <ScreenFrame title="Settings" />;
}
