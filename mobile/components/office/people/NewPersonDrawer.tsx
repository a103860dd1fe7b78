import {
  inviteeSchema,
  newPersonSchema,
  type NewPerson,
  type Person,
} from '@crew-travel/contract/people/people';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { usePersonWrites } from '@/hooks/api/usePeople';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { showToast } from '@/lib/feedback/toast';
import type { ShownLink } from './LinkDrawer';
import { PersonFields } from './PersonFields';

interface Props {
  people: Person[];
  /** What the form starts with. */
  displayName?: string;
  /** Without it, the person can only be added. */
  onLink?: (link: ShownLink) => void;
  onAdded?: (userId: string) => void;
  onClose: () => void;
}

const BLANK: Required<NewPerson> = {
  displayName: '',
  email: '',
  phone: '',
  role: 'crew',
  groups: [],
  representedUserIds: [],
};

export function NewPersonDrawer({ people, displayName = '', onLink, onAdded, onClose }: Props): ReactElement {
  const form = useCheckedForm({ ...BLANK, displayName });
  const writes = usePersonWrites(people);
  const invite = () =>
    form.submit(inviteeSchema, async (person) =>
      onLink?.({ ...(await writes.invite(person)), kind: 'invite', name: person.displayName }),
    );
  const addOnly = () =>
    form.submit(newPersonSchema, async (person) => {
      const userId = await writes.add(person);
      showToast(`${person.displayName} can be assigned now, and invited later.`);
      onClose();
      onAdded?.(userId);
    });
  const invites = onLink !== undefined && (form.values.email.trim() !== '' || form.values.displayName === '');
  const submit = invites ? invite : addOnly;

  return (
    <FormDrawer
      title={onLink ? 'Invite someone' : 'Add someone'}
      form={form}
      submitLabel={invites ? 'Create invite' : 'Add without inviting'}
      // An invite's link takes this drawer's place, so there is nothing to close.
      onSubmit={() => void submit()}
      onClose={onClose}
      otherAction={
        invites && <ActionButton kind="quiet" compact label="Add without inviting" onPress={addOnly} />
      }
    >
      <PersonFields form={form} people={people} onSubmit={submit} />
    </FormDrawer>
  );
}
