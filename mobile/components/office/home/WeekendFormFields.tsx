import type { ReactElement } from 'react';
import { ChoiceField, DateField, SectionHeading, TextField } from '@/components/core';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { ZoneField } from '@/components/office/fields/ZoneField';
import { counted } from '@/lib/office/counted';
import type { WeekendForm, WeekendReading } from '@/lib/office/weekendForm';

const KEEP_CHOICES = [
  { value: 'clocks', label: 'Keep the clock times' },
  { value: 'instants', label: 'Keep the same moments' },
] as const;

const KEEP_HINTS = {
  clocks: '07:30 stays 07:30, now in the new zone. Choose this if the zone was wrong.',
  instants: 'Nothing happens earlier or later. Each time is rewritten for the new zone.',
};

interface Props {
  form: WeekendForm;
  errors: WeekendReading['errors'];
  onChange: (part: Partial<WeekendForm>) => void;
  onSubmit: () => void;
  /** How many items the chosen zone would move. */
  rezoned?: number;
}

export function WeekendFormFields({ form, errors, onChange, onSubmit, rezoned = 0 }: Props): ReactElement {
  const field = (name: Exclude<keyof WeekendForm, 'keep'>) => ({
    value: form[name],
    error: errors[name],
    onSubmitEditing: onSubmit,
  });
  return (
    <>
      <TextField
        label="Name"
        placeholder="British Grand Prix"
        {...field('name')}
        onChangeText={(name) => onChange({ name })}
      />
      <TextField
        label="Venue"
        placeholder="Silverstone"
        {...field('venue')}
        onChangeText={(venue) => onChange({ venue })}
      />
      <SectionHeading small title="When" />
      <DateField
        label="First day"
        {...field('startDate')}
        onChange={(startDate) => onChange({ startDate })}
      />
      <DateField
        label="Last day"
        near={form.startDate}
        hint="Travel may lie outside these days."
        {...field('endDate')}
        onChange={(endDate) => onChange({ endDate })}
      />
      <ZoneField
        label="Time zone"
        hint="The clock at the venue."
        on={form.startDate}
        value={form.timezone}
        error={errors.timezone}
        onChange={(timezone) => onChange({ timezone })}
      />
      {rezoned > 0 && (
        <ChoiceField
          label={`What should happen to the ${counted(rezoned, 'item')} in the old zone?`}
          options={KEEP_CHOICES}
          value={form.keep}
          error={errors.keep && 'Choose one.'}
          hint={form.keep ? KEEP_HINTS[form.keep] : 'Times set by an airport stay as they are.'}
          onChange={(keep) => onChange({ keep })}
        />
      )}
      <SectionHeading small title="On the road" />
      <FieldPair ratio={1.5}>
        <TextField
          label="Duty phone"
          inputMode="tel"
          hint="One tap away for crew."
          {...field('dutyPhone')}
          onChangeText={(dutyPhone) => onChange({ dutyPhone })}
        />
        <TextField
          mono
          label="Least rest, hours"
          inputMode="decimal"
          hint="Before a call time."
          {...field('minRestHours')}
          onChangeText={(minRestHours) => onChange({ minRestHours })}
        />
      </FieldPair>
    </>
  );
}
