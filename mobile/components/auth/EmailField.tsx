import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/core';

export function EmailField(field: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
