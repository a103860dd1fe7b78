import type { Person } from '@crew-travel/contract/people';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, Cluster } from '@/components/core';
import { InviteEveryoneSheet } from './InviteEveryoneSheet';
import { LeaverSheet } from './LeaverSheet';
import { LinkSheet, type ShownLink } from './LinkSheet';
import { NewPersonSheet } from './NewPersonSheet';
import { PeopleList } from './PeopleList';
import { PersonDetailsSheet } from './PersonDetailsSheet';
import { isNotYetIn } from './personWords';

type Panel =
  | { show: 'new' | 'everyone' }
  | { show: 'details' | 'leaver'; userId: string }
  | { show: 'link'; link: ShownLink };

export function TeamDesk({ people }: { people: Person[] }): ReactElement {
  const navigation = useNavigation();
  const [panel, setPanel] = useState<Panel | null>(null);
  const close = (): void => setPanel(null);
  const showLink = (link: ShownLink): void => setPanel({ show: 'link', link });
  const person = panel && 'userId' in panel ? people.find(({ id }) => id === panel.userId) : undefined;
  const notYetIn = people.filter(isNotYetIn).length;

  return (
    <>
      <PeopleList
        people={people}
        onOpen={(userId) => setPanel({ show: 'details', userId })}
        tools={
          <Cluster>
            <ActionButton
              compact
              icon="person-add"
              label="Invite someone"
              onPress={() => setPanel({ show: 'new' })}
            />
            <ActionButton
              compact
              kind="secondary"
              icon="grid"
              label="Import"
              accessibilityLabel="Import people from a sheet"
              onPress={() => navigation.navigate('OfficeImport', { kind: 'people' })}
            />
            {notYetIn > 0 && (
              <ActionButton
                compact
                kind="secondary"
                icon="mail"
                label={`Invite all ${notYetIn} not in yet`}
                onPress={() => setPanel({ show: 'everyone' })}
              />
            )}
          </Cluster>
        }
      />
      {panel?.show === 'new' && <NewPersonSheet people={people} onLink={showLink} onClose={close} />}
      {panel?.show === 'everyone' && <InviteEveryoneSheet count={notYetIn} onClose={close} />}
      {panel?.show === 'link' && <LinkSheet link={panel.link} onClose={close} />}
      {panel?.show === 'leaver' && person && <LeaverSheet person={person} onClose={close} />}
      {panel?.show === 'details' && person && (
        <PersonDetailsSheet
          key={person.id}
          person={person}
          people={people}
          onLink={showLink}
          onLeaving={() => setPanel({ show: 'leaver', userId: person.id })}
          onClose={close}
        />
      )}
    </>
  );
}
