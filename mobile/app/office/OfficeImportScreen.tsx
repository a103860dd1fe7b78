import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function OfficeImportScreen(
  _props: StaticScreenProps<{ kind: 'itinerary' | 'rooms' | 'people'; weekendId?: string }>,
): ReactElement {
  return <ScreenFrame title="Import" />;
}
