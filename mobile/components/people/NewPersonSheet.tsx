import { newPersonSchema, type NewPerson, type Person } from '@crew-travel/contract/people';
import type { ReactElement } from 'react';
import { ActionButton, Sheet } from '@/components/core';
import { usePersonWrites } from '@/hooks/api/useTeam';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { showToast } from '@/lib/feedback/toast';
import type { ShownLink } from './LinkSheet';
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

export function NewPersonSheet({ people, onLink, onClose }: Props): ReactElement {
  const form = useCheckedForm(newPersonSchema, BLANK);
  const { mayDiscard } = useUnsavedGuard(form.dirty);
  const writes = usePersonWrites();
  const invite = () =>
    form.submit(async (person) =>
      onLink({ ...(await writes.invite(person)), kind: 'invite', name: person.displayName }),
    );
  const addOnly = () =>
    form.submit(async (person) => {
      await writes.add(person);
      showToast(`${person.displayName} can be assigned now, and invited later.`);
      onClose();
    });

  return (
    <Sheet
      open
      title="Invite someone"
      onClose={async () => (await mayDiscard()) && onClose()}
      footer={
        <>
          <ActionButton label="Create invite" busy={form.busy} onPress={invite} />
          <ActionButton kind="quiet" compact label="Add without inviting" onPress={addOnly} />
        </>
      }
    >
      <PersonFields form={form} people={people} onSubmit={invite} />
    </Sheet>
  );
}
