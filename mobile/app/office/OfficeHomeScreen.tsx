import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficeHomeScreen(): ReactElement {
  return <ScreenFrame title="Home" />;
}
