import { newPersonSchema, type NewPerson, type Person } from '@crew-travel/contract/people/people';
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
  onLink: (link: ShownLink) => void;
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

export function NewPersonDrawer({ people, onLink, onClose }: Props): ReactElement {
  const form = useCheckedForm(BLANK);
  const writes = usePersonWrites(people);
  const invite = () =>
    form.submit(newPersonSchema, async (person) =>
      onLink({ ...(await writes.invite(person)), kind: 'invite', name: person.displayName }),
    );
  const addOnly = () =>
    form.submit(newPersonSchema, async (person) => {
      await writes.add(person);
      showToast(`${person.displayName} can be assigned now, and invited later.`);
      onClose();
    });

  return (
    <FormDrawer
      title="Invite someone"
      form={form}
      submitLabel="Create invite"
      // The link takes this drawer's place, so there is nothing to close.
      onSubmit={() => void invite()}
      onClose={onClose}
      otherAction={<ActionButton kind="quiet" compact label="Add without inviting" onPress={addOnly} />}
    >
      <PersonFields form={form} people={people} onSubmit={invite} />
    </FormDrawer>
  );
}
