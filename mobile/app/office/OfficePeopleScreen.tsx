import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';
import { OfflineEditsNotice } from '@/components/office/OfflineEditsNotice';
import { TeamDesk } from '@/components/people/TeamDesk';
import { ReadGate } from '@/components/readiness/ReadGate';
import { usePeople } from '@/hooks/api/useTeam';

export default function OfficePeopleScreen(): ReactElement {
  const people = usePeople();
  return (
    <ScreenFrame
      label="Office"
      title="The people"
      width="desk"
      scroll={false}
      padded={false}
      banner={<OfflineEditsNotice />}
    >
      <ReadGate read={people}>{(team) => <TeamDesk people={team} />}</ReadGate>
    </ScreenFrame>
  );
}
