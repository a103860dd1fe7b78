import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function AcceptInviteScreen(
  _props: StaticScreenProps<{ token: string; server?: string }>,
): ReactElement {
  return <ScreenFrame title="Join your team" />;
}
