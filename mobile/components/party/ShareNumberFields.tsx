import type { ReactElement } from 'react';
import { SwitchRow, TextField, type TextFieldProps } from '@/components/core';

interface Props {
  shares: boolean;
  onSwitch: (shares: boolean) => void;
  number: Partial<TextFieldProps>;
}

export function ShareNumberFields({ shares, onSwitch, number }: Props): ReactElement {
  return (
    <>
      <SwitchRow
        label="Share my number"
        detail="Those who travel with you, their managers and the office can call or text you."
        value={shares}
        onChange={onSwitch}
      />
      {shares && (
        <TextField
          mono
          inputMode="tel"
          autoComplete="tel"
          hint="With the country code, such as +44, so that it works abroad."
          {...number}
          label="Mobile number"
        />
      )}
    </>
  );
}
