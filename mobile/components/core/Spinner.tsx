import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette, type Tone } from '@/theme';

/** With no label it is decoration. */
export function Spinner({ label, tone = 'quiet' }: { label?: string; tone?: Tone }): ReactElement {
  return <ActivityIndicator aria-label={label} aria-hidden={!label} color={usePalette()[tone]} />;
}
