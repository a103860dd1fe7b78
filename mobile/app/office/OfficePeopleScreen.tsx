import { useState, type ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';
import { DESK_FRAME } from '@/components/desk/deskFrame';
import { MainAction } from '@/components/desk/MainAction';
import { ReadGate } from '@/components/forms/ReadGate';
import { OfflineEditsNotice } from '@/components/office/OfflineEditsNotice';
import { TeamDesk, type TeamPanel } from '@/components/people/TeamDesk';
import { usePeople } from '@/hooks/api/useTeam';

export default function OfficePeopleScreen(): ReactElement {
  const people = usePeople();
  const [panel, setPanel] = useState<TeamPanel | null>(null);
  return (
    <ScreenFrame
      {...DESK_FRAME}
      label="Office"
      title="The people"
      banner={<OfflineEditsNotice />}
      actions={
        people.data && (
          <MainAction icon="person-add" label="Invite someone" onPress={() => setPanel({ show: 'new' })} />
        )
      }
    >
      <ReadGate read={people}>
        {(team) => <TeamDesk people={team} panel={panel} setPanel={setPanel} />}
      </ReadGate>
    </ScreenFrame>
  );
}
