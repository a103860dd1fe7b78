import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export interface ParsedFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** The value in its standard form, '' when empty, or the typed text while it cannot be read. */
  value: string;
  onChange: (value: string) => void;
}

interface Props extends ParsedFieldProps {
  read: (text: string) => string | null;
  show: (value: string) => string;
  unreadable: string;
}

/** A field that leaves typing alone, and shows what it understood once the cursor leaves. */
export function ParsedField({
  value,
  onChange,
  read,
  show,
  unreadable,
  error,
  onBlur,
  ...rest
}: Props): ReactElement {
  const [typing, setTyping] = useState<{ text: string; value: string } | null>(null);
  const typed = typing?.value === value ? typing.text : null;
  const understood = value !== '' && read(value) === value;
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      // Not selectTextOnFocus: on the web it selects a moment late, and eats what was typed meanwhile.
      clearButtonMode="while-editing"
      {...rest}
      value={typed ?? (understood ? show(value) : value)}
      error={typed === null && value !== '' && !understood ? unreadable : error}
      onChangeText={(text) => {
        const next = read(text) ?? text.trim();
        setTyping({ text, value: next });
        onChange(next);
      }}
      onBlur={(event) => {
        setTyping(null);
        onBlur?.(event);
      }}
    />
  );
}
