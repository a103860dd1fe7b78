import type { ReactElement } from 'react';
import { EmptyState, ScreenFrame } from '@/components/core';
import { ReadGate } from '@/components/loading/ReadGate';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { DeletionCard } from '@/components/office/people/DeletionCard';
import { useDeletions } from '@/hooks/api/usePeople';

export default function OfficeDeletionsScreen(): ReactElement {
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
