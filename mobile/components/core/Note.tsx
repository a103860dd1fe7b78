import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { AppText } from './AppText';

/** Small, quiet text. With nothing to say it takes no room. */
export function Note({ mono, ...props }: TextProps & { mono?: boolean }): ReactElement | null {
  return props.children ? <AppText variant={mono ? 'monoNote' : 'note'} tone="quiet" {...props} /> : null;
}
