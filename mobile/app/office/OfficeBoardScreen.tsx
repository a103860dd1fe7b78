import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficeBoardScreen(
  _props: StaticScreenProps<{ weekendId: string; itemId?: string; personId?: string }>,
): ReactElement {
  return <ScreenFrame title="Board" />;
}
