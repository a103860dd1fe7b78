import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficeFlightStatusScreen(
  _props: StaticScreenProps<{ weekendId: string; itemId: string }>,
): ReactElement {
  return <ScreenFrame title="Flight status" />;
}
