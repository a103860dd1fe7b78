import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficeDeletionsScreen(): ReactElement {
  return <ScreenFrame title="Deletions" />;
}
