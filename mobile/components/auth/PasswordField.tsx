import { useState, type ReactElement } from 'react';
import { IconButton, TextField, type TextFieldProps } from '@/components/core';

export function PasswordField({
  isNew = false,
  ...field
}: TextFieldProps & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      trailing={
        <IconButton
          kind="bare"
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? 'Hide what I type' : 'Show what I type'}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
