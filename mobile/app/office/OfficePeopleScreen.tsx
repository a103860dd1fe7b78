import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficePeopleScreen(): ReactElement {
  return <ScreenFrame title="People" />;
}
