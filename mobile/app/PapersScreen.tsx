import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function PapersScreen(): ReactElement {
  return <ScreenFrame title="Papers" />;
}
