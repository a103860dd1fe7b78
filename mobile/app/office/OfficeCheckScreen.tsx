import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficeCheckScreen(_props: StaticScreenProps<{ weekendId: string }>): ReactElement {
  return <ScreenFrame title="Check" />;
}
