import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function SetupScreen(
  _props: StaticScreenProps<{ token: string; server?: string }>,
): ReactElement {
  return <ScreenFrame title="Set up your team" />;
}
