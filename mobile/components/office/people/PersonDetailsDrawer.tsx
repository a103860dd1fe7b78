import { newPersonSchema, type Person } from '@crew-travel/contract/people/people';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useState, type ReactElement } from 'react';
import { ActionButton, Divider, Notice, Drawer } from '@/components/core';
import { usePersonWrites, useTeamActions } from '@/hooks/api/usePeople';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { showToast } from '@/lib/feedback/toast';
import { AccessActions } from './AccessActions';
import type { ShownLink } from './LinkDrawer';
import { PersonFields } from './PersonFields';
import { chipOf, ROLE_NAMES } from './personWords';

interface Props {
  person: Person;
  people: Person[];
  onLink: (link: ShownLink) => void;
  onLeaving: () => void;
  onClose: () => void;
}

export function PersonDetailsDrawer({ person, people, onLink, onLeaving, onClose }: Props): ReactElement {
  const [opened] = useState(person);
  const { displayName, email, phone, role, groups, representedUserIds } = opened;
  const form = useCheckedForm({
    displayName,
    email,
    phone,
    role,
    groups,
    representedUserIds,
  });
  const { mayDiscard } = useUnsavedGuard(form.dirty);
  const { edit } = usePersonWrites(people);
  const { issueLink } = useTeamActions();
  const gainsEmail = opened.state === 'notInvited' && !email && form.values.email.trim() !== '';
  const save = ({ andInvite = false } = {}) =>
    form.submit(newPersonSchema, async (checked) => {
      // Only what was changed is sent, so that a colleague's edit of another field survives.
      const changes = Object.entries(checked).filter(
        ([name, value]) => !sameValue(value, Reflect.get(opened, name)),
      );
      await edit(person.id, Object.fromEntries(changes));
      const issued = andInvite && (await issueLink(person.id, 'invite'));
      if (issued) return onLink({ ...issued.result, kind: 'invite', name: checked.displayName });
      if (!andInvite) showToast('Saved.');
      onClose();
    });

  return (
    <Drawer
      open
      label={dotted(ROLE_NAMES[person.role], person.state === 'active' ? 'Signed up' : chipOf(person).label)}
      title={person.displayName}
      onClose={async () => (await mayDiscard()) && onClose()}
      footer={
        <>
          {form.problem && <Notice tone="red" message={form.problem} />}
          <ActionButton label="Save" busy={form.busy} disabled={!form.dirty} onPress={() => save()} />
          {gainsEmail && (
            <ActionButton
              kind="quiet"
              compact
              label="Save and invite"
              onPress={() => save({ andInvite: true })}
            />
          )}
        </>
      }
    >
      {person.mailRefusedAt && (
        <Notice
          tone="amber"
          icon="mail"
          title="Mail refused"
          message={`The last mail to ${person.email} was refused for good. Check the address, or pass links on yourself.`}
        />
      )}
      <AccessActions person={person} mayLeave={mayDiscard} onLink={onLink} onLeaving={onLeaving} />
      <Divider />
      <PersonFields form={form} people={people} onSubmit={() => save()} />
    </Drawer>
  );
}
