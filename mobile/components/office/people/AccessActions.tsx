import type { Person } from '@crew-travel/contract/people/people';
import type { ReactElement } from 'react';
import { ActionButton, Cluster } from '@/components/core';
import { useTeamActions } from '@/hooks/api/usePeople';
import { showToast } from '@/lib/feedback/toast';
import { call } from '@/lib/itinerary/reachOut';
import type { ShownLink } from './LinkDrawer';
import { canBeInvited } from './personWords';

interface Props {
  person: Person;
  /** Asked before an action that takes the place of the form. */
  mayLeave: () => Promise<boolean>;
  onLink: (link: ShownLink) => void;
  onLeaving: () => void;
}

/** The ways into and out of the team that this person's state allows. */
export function AccessActions({ person, mayLeave, onLink, onLeaving }: Props): ReactElement {
  const { id, displayName: name, state, phone } = person;
  const { issueLink, revokeInvite, setActive, busy } = useTeamActions();
  const button = { kind: 'secondary', compact: true, disabled: busy } as const;

  const showLink = async (kind: ShownLink['kind']): Promise<void> => {
    const issued = (await mayLeave()) && (await issueLink(id, kind));
    if (issued) onLink({ ...issued.result, kind, name });
  };
  const revoke = async (): Promise<void> => {
    if (await revokeInvite(id)) showToast(`The invite for ${name} no longer works.`);
  };

  return (
    <Cluster>
      {phone ? <ActionButton {...button} icon="call" label="Call" onPress={() => call(phone)} /> : null}
      {canBeInvited(person) && (
        <ActionButton
          {...button}
          icon="link"
          label={state === 'notInvited' ? 'Invite' : 'New invite link'}
          onPress={() => showLink('invite')}
        />
      )}
      {state === 'invited' && <ActionButton {...button} label="Revoke invite" onPress={revoke} />}
      {state === 'active' && (
        <ActionButton {...button} icon="key" label="Reset password" onPress={() => showLink('reset-link')} />
      )}
      {state === 'deactivated' && (
        <ActionButton {...button} label="Take back" onPress={() => setActive(id, true)} />
      )}
      <ActionButton
        {...button}
        kind={state === 'deactivated' ? 'secondary' : 'danger'}
        label={state === 'deactivated' ? 'What they still hold' : 'Deactivate'}
        onPress={async () => (await mayLeave()) && onLeaving()}
      />
    </Cluster>
  );
}
