import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function RoomScreen(): ReactElement {
  return <ScreenFrame title="Room" />;
}
