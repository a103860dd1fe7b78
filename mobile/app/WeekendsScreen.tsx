import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function WeekendsScreen(): ReactElement {
  return <ScreenFrame title="Your weekends" />;
}
