import { controlOf } from '@crew-travel/contract/plan/fields';
import { ITEM_FIELDS, type ItemFields } from '@crew-travel/contract/plan/itemFields';
import { countedPeople } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { ChoiceField, Divider, TextField, type TextFieldProps } from '@/components/core';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { PeopleField } from '@/components/office/fields/PeopleField';
import { TYPE_CHOICES } from '@/components/office/fields/typeChoices';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { hasDetail, TEXT_BOXES, type TextBox } from '@/lib/board/itemForm';
import type { OfficeView } from '@/lib/office/officeView';
import { addressHelp } from './addressHelp';
import { EdgeFields } from './EdgeFields';
import { LinkFields } from './LinkFields';
import { TicketFields } from './TicketFields';
import type { ItemFormState } from './itemFormState';

const EXAMPLE_TITLES = {
  flight: 'London to Melbourne',
  transfer: 'Hotel to circuit',
  callTime: 'Lobby call',
  hotel: 'Check in',
  other: 'Team dinner',
};

const PLACED: TextBox[] = ['title', 'flightIata', 'terminal', 'driverName', 'driverPhone', 'note'];
/** Any other text gets a line of its own, in the order of the definition. */
const OTHER_TEXTS = TEXT_BOXES.filter((name) => !PLACED.includes(name));

interface Props {
  itemId: string;
  state: ItemFormState;
  office: OfficeView;
  onSubmit: () => void;
}

export function ItemFormFields({ itemId, state, office, onSubmit }: Props): ReactElement {
  const wide = useIsWide();
  const { form, change, context, errors } = state;
  const has = (name: keyof ItemFields): boolean => hasDetail(form, name, context.original);
  const text = (name: TextBox, more?: Partial<TextFieldProps>): ReactElement | false => {
    const control = controlOf(ITEM_FIELDS[name], form.type);
    return (
      has(name) && (
        <TextField
          key={name}
          value={form[name]}
          error={errors[name]}
          onChangeText={(typed) => change({ [name]: typed })}
          onSubmitEditing={control.multiline ? undefined : onSubmit}
          {...control}
          {...more}
        />
      )
    );
  };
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
      {text('title', { placeholder: EXAMPLE_TITLES[form.type], autoFocus: wide })}
      {(has('flightIata') || has('terminal')) && (
        <FieldPair ratio={1.9}>
          {text('flightIata')}
          {text('terminal')}
        </FieldPair>
      )}
      <EdgeFields {...edge} edge="start" />
      {form.type === 'flight' && <Divider />}
      <EdgeFields {...edge} edge="end" />
      <LinkFields {...state} itemId={itemId} office={office} />
      <Divider />
      <PeopleField
        canAdd
        label="Who sees it"
        people={office.people}
        partyIds={office.partyIds}
        items={office.plan.items}
        value={form.assigneeIds}
        error={errors.assigneeIds}
        hint={
          audience === 0
            ? 'With nobody on it, only the office sees it.'
            : `${countedPeople(audience)}, any manager of theirs, and the office.`
        }
        onChange={(assigneeIds) => change((old) => ({ ...old, assigneeIds }))}
      />
      {has('tickets') && audience > 0 && <TicketFields form={form} change={change} nameOf={office.nameOf} />}
      {OTHER_TEXTS.map((name) =>
        text(name, name === 'address' ? addressHelp(office.plan, state) : undefined),
      )}
      {(has('driverName') || has('driverPhone')) && (
        <FieldPair>
          {text('driverName')}
          {text('driverPhone')}
        </FieldPair>
      )}
      {text('note')}
    </>
  );
}
