import type { Person } from '@crew-travel/contract/people/people';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Cluster, ToolButton } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { InviteEveryoneDrawer } from './InviteEveryoneDrawer';
import { LeaverDrawer } from './LeaverDrawer';
import { LinkDrawer, type ShownLink } from './LinkDrawer';
import { NewPersonDrawer } from './NewPersonDrawer';
import { PeopleList } from './PeopleList';
import { PersonDetailsDrawer } from './PersonDetailsDrawer';
import { canBeInvited } from './personWords';

export type TeamPanel =
  | { show: 'new' | 'everyone' }
  | { show: 'details' | 'leaver'; userId: string }
  | { show: 'link'; link: ShownLink };

interface Props {
  people: Person[];
  panel: TeamPanel | null;
  setPanel: (panel: TeamPanel | null) => void;
}

export function TeamPeople({ people, panel, setPanel }: Props): ReactElement {
  const navigation = useNavigation();

  const close = (): void => setPanel(null);
  const showLink = (link: ShownLink): void => setPanel({ show: 'link', link });
  const person = panel && 'userId' in panel ? people.find(({ id }) => id === panel.userId) : undefined;
  const notYetIn = people.filter(canBeInvited).length;
  const wide = useIsWide();
  const inviteAll = `Invite ${notYetIn > 1 ? 'all' : 'the'} ${notYetIn} not in yet`;

  return (
    <>
      <PeopleList
        people={people}
        onOpen={(userId) => setPanel({ show: 'details', userId })}
        tools={
          <Cluster>
            <ToolButton
              icon="download"
              label="Import"
              accessibilityLabel="Import people from a sheet"
              onPress={() => navigation.navigate('OfficeImport', { kind: 'people' })}
            />
            {notYetIn > 0 && (
              <ToolButton
                icon="mail"
                label={wide ? inviteAll : 'Invite all'}
                accessibilityLabel={inviteAll}
                onPress={() => setPanel({ show: 'everyone' })}
              />
            )}
          </Cluster>
        }
      />
      {panel?.show === 'new' && <NewPersonDrawer people={people} onLink={showLink} onClose={close} />}
      {panel?.show === 'everyone' && <InviteEveryoneDrawer count={notYetIn} onClose={close} />}
      {panel?.show === 'link' && <LinkDrawer link={panel.link} onClose={close} />}
      {panel?.show === 'leaver' && person && <LeaverDrawer person={person} onClose={close} />}
      {panel?.show === 'details' && person && (
        <PersonDetailsDrawer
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
