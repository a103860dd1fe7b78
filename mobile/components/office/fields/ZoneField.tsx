import { isRealDate, offsetLabel } from '@crew-travel/contract/time/time';
import { useState, type ReactElement } from 'react';
import { PickerField } from '@/components/forms/PickerField';
import { ZonePicker } from './ZonePicker';

interface Props {
  label: string;
  /** An IANA zone, or '' for none. */
  value: string;
  /** With the country of the place that was picked, or ''. */
  onChange: (zone: string, country: string) => void;
  /** The date for which the offset is shown; today when left out. */
  on?: string;
  error?: string | null;
  hint?: string;
}

export function ZoneField({ label, value, onChange, on, error, hint }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const [now] = useState(() => new Date().toISOString());
  const at = on && isRealDate(on) ? `${on}T12:00:00Z` : now;
  return (
    <>
      <PickerField
        label={label}
        icon="globe"
        shown={value && `${value} (${offsetLabel(at, value)})`}
        placeholder="Choose a zone"
        error={error}
        hint={hint}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ZonePicker
          title={label}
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
