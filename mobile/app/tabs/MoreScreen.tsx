import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function MoreScreen(): ReactElement {
  return <ScreenFrame title="More" />;
}
