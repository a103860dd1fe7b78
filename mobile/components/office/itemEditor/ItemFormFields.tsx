import type { ReactElement } from 'react';
import { ChoiceField, Divider, TextField, type TextFieldProps } from '@/components/core';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { PeopleField } from '@/components/office/fields/PeopleField';
import { TYPE_CHOICES } from '@/components/office/fields/typeChoices';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { hasDetail, hasTickets, type Detail } from '@/lib/board/itemForm';
import { countedPeople } from '@/lib/office/counted';
import type { OfficeView } from '@/lib/office/officeView';
import { EdgeFields } from './EdgeFields';
import { TicketFields } from './TicketFields';
import type { ItemFormState } from './itemFormState';

const EXAMPLE_TITLES = {
  flight: 'London to Melbourne',
  transfer: 'Hotel to circuit',
  callTime: 'Lobby call',
  hotel: 'Check in',
  other: 'Team dinner',
};

interface Props {
  state: ItemFormState;
  office: OfficeView;
  onSubmit: () => void;
}

export function ItemFormFields({ state, office, onSubmit }: Props): ReactElement {
  const wide = useIsWide();
  const { form, change, context, errors } = state;
  const has = (detail: Detail): boolean => hasDetail(form, detail, context.original);
  const text = (
    field: Detail | 'title' | 'location' | 'note',
    label: string,
    more?: Partial<TextFieldProps>,
  ): ReactElement => (
    <TextField
      label={label}
      value={form[field]}
      error={errors[field]}
      onChangeText={(typed) => change((old) => ({ ...old, [field]: typed }))}
      onSubmitEditing={more?.multiline ? undefined : onSubmit}
      {...more}
    />
  );
  const edge = { form, change, context, errors, onSubmit, near: office.plan.weekend.startDate };
  const audience = form.assigneeIds.length;

  return (
    <>
      <ChoiceField
        label="Type"
        options={TYPE_CHOICES}
        value={form.type}
        onChange={(type) => change((old) => ({ ...old, type }))}
      />
      {text('title', 'Title', { placeholder: EXAMPLE_TITLES[form.type], autoFocus: wide })}
      {(has('flightIata') || has('terminal')) && (
        <FieldPair ratio={1.9}>
          {has('flightIata') &&
            text('flightIata', 'Flight number', {
              mono: true,
              placeholder: 'BA123',
              autoCapitalize: 'characters',
              autoCorrect: false,
            })}
          {has('terminal') && text('terminal', 'Terminal')}
        </FieldPair>
      )}
      <EdgeFields {...edge} edge="start" />
      {form.type === 'flight' && <Divider />}
      <EdgeFields {...edge} edge="end" />
      <Divider />
      <PeopleField
        label="Who sees it"
        people={office.people}
        partyIds={office.partyIds}
        value={form.assigneeIds}
        error={errors.assigneeIds}
        hint={
          audience === 0
            ? 'With nobody on it, only the office sees it.'
            : `${countedPeople(audience)}, any manager of theirs, and the office.`
        }
        onChange={(assigneeIds) => change((old) => ({ ...old, assigneeIds }))}
      />
      {hasTickets(form, context.original) && audience > 0 && (
        <TicketFields form={form} change={change} nameOf={office.nameOf} />
      )}
      {text('location', form.type === 'transfer' ? 'Meeting point' : 'Place')}
      {has('vehicle') && text('vehicle', 'Vehicle', { placeholder: 'Van 2, grey Transit' })}
      {(has('driverName') || has('driverPhone')) && (
        <FieldPair>
          {has('driverName') && text('driverName', 'Driver’s name')}
          {has('driverPhone') && text('driverPhone', 'Driver’s phone', { inputMode: 'tel' })}
        </FieldPair>
      )}
      {text('note', 'Note', { multiline: true, hint: 'Everyone on the item reads this.' })}
    </>
  );
}
