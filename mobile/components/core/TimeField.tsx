import { readTypedTime } from '@crew-travel/contract/time/typedClock';
import type { ReactElement } from 'react';
import { ParsedField, type ParsedFieldProps } from './ParsedField';

/** A 24-hour clock time, as HH:mm. Digits alone will do: 640 is 06:40. */
export function TimeField(props: ParsedFieldProps): ReactElement {
  return (
    <ParsedField
      mono
      inputMode="numeric"
      placeholder="HH:MM"
      read={readTypedTime}
      show={String}
      unreadable="Type a time such as 06:40."
      {...props}
    />
  );
}
