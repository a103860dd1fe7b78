import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function DocumentsScreen(): ReactElement {
  return <ScreenFrame title="Documents" />;
}
