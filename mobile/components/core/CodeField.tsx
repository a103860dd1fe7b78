import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** For references, seats and room numbers: capitals, and no corrections from the keyboard. */
export function CodeField(props: TextFieldProps): ReactElement {
  return <TextField mono autoCapitalize="characters" autoCorrect={false} {...props} />;
}
