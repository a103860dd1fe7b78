import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficeReceiptsScreen(_props: StaticScreenProps<{ weekendId: string }>): ReactElement {
  return <ScreenFrame title="Receipts" />;
}
