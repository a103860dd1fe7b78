import { personEditSchema } from '@crew-travel/contract/people/people';
import type { ReactElement } from 'react';
import { ActionButton, ChoiceField, Drawer, SwitchRow, TextField } from '@/components/core';
import { PeopleField } from '@/components/office/fields/PeopleField';
import { ROLE_CHOICES, ROLE_HINTS } from '@/components/office/people/personWords';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import type { Reviewed, Verdict } from '@/lib/office/verdicts';

interface Props {
  reviewed: Reviewed;
  everyone: Reviewed[];
  onSettle: (verdict: Verdict) => void;
  onClose: () => void;
}

const STANDINGS = [
  { value: 'stays', label: 'In the team', hint: 'They can come back in once you open the team.' },
  { value: 'left', label: 'Has left', hint: 'They stay out. Their data is kept until you delete it.' },
  {
    value: 'erased',
    label: 'Erase',
    hint: 'For someone whose data was deleted: their papers, documents, references and messages go again.',
  },
] as const;

export function VerdictDrawer({ reviewed, everyone, onSettle, onClose }: Props): ReactElement {
  const form = useCheckedForm(reviewed.verdict);
  const { mayDiscard } = useUnsavedGuard(form.dirty);
  const { standing, role } = form.values;
  const crew = everyone
    .filter(({ verdict }) => verdict.standing === 'stays' && verdict.role === 'crew')
    .filter((other) => other !== reviewed)
    .map(({ person }) => ({ ...person, state: 'active' as const }));
  const settle = () => form.submit((values) => ({ ...values, ...personEditSchema.parse(values) }), onSettle);

  return (
    <Drawer
      open
      label="Since the backup"
      title={reviewed.person.displayName}
      onClose={async () => (await mayDiscard()) && onClose()}
      footer={<ActionButton label="Done" onPress={settle} />}
    >
      <ChoiceField
        label="Today"
        options={STANDINGS}
        hint={STANDINGS.find(({ value }) => value === standing)?.hint}
        {...form.choice('standing')}
      />
      {standing === 'stays' && (
        <>
          <ChoiceField label="Role" options={ROLE_CHOICES} hint={ROLE_HINTS[role]} {...form.choice('role')} />
          {role === 'manager' && (
            <PeopleField label="Represents" people={crew} {...form.choice('representedUserIds')} />
          )}
          <TextField
            label="Email"
            hint="Their link to come back in goes here."
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            onSubmitEditing={settle}
            {...form.text('email')}
          />
        </>
      )}
      {reviewed.person.deletionRequestedAt && standing !== 'erased' && (
        <SwitchRow
          label="Deletion request withdrawn"
          detail="They had asked for their data to be deleted. Unless they took that back, it goes ahead."
          {...form.choice('deletionWithdrawn')}
        />
      )}
    </Drawer>
  );
}
