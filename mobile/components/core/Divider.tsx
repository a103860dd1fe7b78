import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme';

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().rule }} />;
}
