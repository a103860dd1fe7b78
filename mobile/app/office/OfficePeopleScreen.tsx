import { useState, type ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { MainAction } from '@/components/office/tables/MainAction';
import { ReadGate } from '@/components/loading/ReadGate';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { TeamDesk, type TeamPanel } from '@/components/office/people/TeamDesk';
import { usePeople } from '@/hooks/api/usePeople';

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
