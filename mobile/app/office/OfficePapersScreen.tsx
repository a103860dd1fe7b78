import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficePapersScreen(): ReactElement {
  return <ScreenFrame title="Papers" />;
}
