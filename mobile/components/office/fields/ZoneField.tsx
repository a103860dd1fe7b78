import { isRealDate, offsetLabel } from '@crew-travel/contract/time/time';
import { useState, type ReactElement } from 'react';
import type { FieldWords } from '@/components/core';
import { PickerField } from '@/components/forms/PickerField';
import { ZonePicker } from './ZonePicker';

interface Props extends FieldWords {
  /** An IANA zone, or '' for none. */
  value: string;
  /** With the country of the place that was picked, or ''. */
  onChange: (zone: string, country: string) => void;
  /** The date for which the offset is shown; today when left out. */
  on?: string;
}

export function ZoneField({ value, onChange, on, ...words }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const [now] = useState(() => new Date().toISOString());
  const at = on && isRealDate(on) ? `${on}T12:00:00Z` : now;
  return (
    <>
      <PickerField
        {...words}
        icon="globe"
        shown={value && `${value} (${offsetLabel(at, value)})`}
        placeholder="Choose a zone"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ZonePicker
          title={words.label}
          at={at}
          onClose={() => setPicking(false)}
          onPick={(zone, country) => {
            onChange(zone, country);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
