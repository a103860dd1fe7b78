import { counted } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { ChoiceField, SectionHeading, TextField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { CountryField } from '@/components/office/fields/CountryField';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { VenueField } from '@/components/office/fields/VenueField';
import { ZoneField } from '@/components/office/fields/ZoneField';
import type { WeekendForm } from '@/lib/office/weekendForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';

const KEEP_CHOICES = [
  { value: 'clocks', label: 'Keep the clock times' },
  { value: 'instants', label: 'Keep the same moments' },
] as const;

const KEEP_HINTS = {
  clocks: '07:30 stays 07:30, now in the new zone. Choose this if the zone was wrong.',
  instants: 'Nothing happens earlier or later. Each time is rewritten for the new zone.',
};

interface Props {
  form: CheckedForm<WeekendForm>;
  onSubmit: () => void;
  /** How many items the chosen zone would move. */
  rezoned?: number;
  /** How many days the plan could move with the first day. */
  days?: number;
}

export function WeekendFormFields({ form, onSubmit, rezoned = 0, days = 0 }: Props): ReactElement {
  const { startDate, keep } = form.values;
  return (
    <>
      <TextField
        label="Name"
        placeholder="British Grand Prix"
        onSubmitEditing={onSubmit}
        {...form.text('name')}
      />
      <VenueField onLocate={form.change} onSubmit={onSubmit} {...form.text('venue')} />
      <SectionHeading small title="When" />
      <DateField label="First day" onSubmitEditing={onSubmit} {...form.choice('startDate')} />
      <DateField
        label="Last day"
        near={startDate}
        hint="Travel may lie outside these days."
        onSubmitEditing={onSubmit}
        {...form.choice('endDate')}
      />
      {days !== 0 && (
        <ChoiceField
          label="Should the plan move with the weekend?"
          options={[
            {
              value: 'moves',
              label: `Move it ${counted(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}`,
            },
            { value: 'stays', label: 'Leave it on its dates' },
          ]}
          hint="Items, nights and cars keep their clock times. Flights and rooms that are booked need rebooking."
          {...form.choice('plan')}
        />
      )}
      <ZoneField
        label="Time zone"
        hint="The clock at the venue."
        on={startDate}
        {...form.choice('timezone')}
        onChange={(timezone, country) => form.change({ timezone, country })}
      />
      {rezoned > 0 && (
        <ChoiceField
          label={`What should happen to the ${counted(rezoned, 'item')} in the old zone?`}
          options={KEEP_CHOICES}
          {...form.choice('keep')}
          error={form.errors.keep && 'Choose one.'}
          hint={keep ? KEEP_HINTS[keep] : 'Times set by an airport stay as they are.'}
        />
      )}
      <SectionHeading small title="At the border" />
      <FieldPair ratio={1.5}>
        <CountryField hint="Visas for it are checked." {...form.choice('country')} />
        <TextField
          mono
          label="Passport months"
          inputMode="numeric"
          hint="Valid after the trip."
          onSubmitEditing={onSubmit}
          {...form.text('passportMonths')}
        />
      </FieldPair>
      <SectionHeading small title="On the road" />
      <FieldPair ratio={1.5}>
        <TextField
          label="Duty phone"
          inputMode="tel"
          hint="One tap away for crew."
          onSubmitEditing={onSubmit}
          {...form.text('dutyPhone')}
        />
        <TextField
          mono
          label="Least rest, hours"
          inputMode="decimal"
          hint="Before a call time."
          onSubmitEditing={onSubmit}
          {...form.text('minRestHours')}
        />
      </FieldPair>
      <TextField
        mono
        label="Minutes at the airport"
        inputMode="numeric"
        hint="Crew see “Be at the airport by” this long before each flight. 0 leaves it out."
        onSubmitEditing={onSubmit}
        {...form.text('airportLeadMinutes')}
      />
    </>
  );
}
