import { useState, type ReactElement } from 'react';
import { EmptyState, ScreenFrame } from '@/components/core';
import { ReadGate } from '@/components/loading/ReadGate';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { ClaimTable } from '@/components/office/paperwork/ClaimTable';
import { DeletionCard } from '@/components/office/people/DeletionCard';
import { TeamPeople, type TeamPanel } from '@/components/office/people/TeamPeople';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { MainAction } from '@/components/office/tables/MainAction';
import { useDeletions, usePeople } from '@/hooks/api/usePeople';

export function OfficePeopleScreen(): ReactElement {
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
        {(team) => <TeamPeople people={team} panel={panel} setPanel={setPanel} />}
      </ReadGate>
    </ScreenFrame>
  );
}

export function OfficeExpensesScreen(): ReactElement {
  return (
    <ScreenFrame {...DESK_FRAME} label="Office" title="Expenses" banner={<OfflineEditsNotice />}>
      <ClaimTable />
    </ScreenFrame>
  );
}

export function OfficeDeletionsScreen(): ReactElement {
  const deletions = useDeletions();
  return (
    <ScreenFrame label="Office" title="Deletions" banner={<OfflineEditsNotice />}>
      <ReadGate read={deletions}>
        {(pending) =>
          pending.length === 0 ? (
            <EmptyState
              icon="trash"
              title="No requests"
              message="Anyone can ask in Settings for their data to be deleted. It is done within 30 days. Those who have left the team are listed here too."
            />
          ) : (
            pending.map((deletion) => <DeletionCard key={deletion.userId} deletion={deletion} />)
          )
        }
      </ReadGate>
    </ScreenFrame>
  );
}
