import type { ReactElement } from 'react';
import {
  AppText,
  Cluster,
  EmptyState,
  IconButton,
  ListRow,
  ScreenFrame,
  StatusChip,
} from '@/components/core';
import { CappedRows } from '@/components/core/CappedRows';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { useAccount } from '@/hooks/session/useAccount';
import { confirmThen } from '@/lib/feedback/confirmThen';
import { STANDINGS } from '@/lib/paperwork/words';
import type { QueueEntry } from '@/lib/queue/types';
import { isLostBySignOut } from '@/lib/queueKinds';
import { runtime } from '@/lib/runtime';
import { unsentInWords } from '@/lib/unsentWords';
import { useAppState } from '@/store/hooks';

/** All that waits on this device, for a manager's drivers too, and whether or not its weekend is still there. */
export default function UnsentScreen(): ReactElement {
  const { represented } = useAccount();
  const entries = useAppState((state) => state.queue).filter(isLostBySignOut);

  function row(entry: QueueEntry): ReactElement {
    const { id, refusal, scope } = entry;
    const { title, detail } = unsentInWords(entry);
    const driver = represented.find((person) => person.id === scope.actingAs);
    const hasFollowers = entries.some(({ after }) => after === id);
    const question = {
      title: 'Discard this?',
      message: `${title} has not reached the team.${hasFollowers ? ' Your later changes to it go too.' : ''}`,
      confirmLabel: 'Discard',
    };
    const discard = () => confirmThen(question, () => runtime.queue.discard(id));
    return (
      <ListRow
        key={id}
        title={title}
        detail={detail || undefined}
        actions={<IconButton icon="trash" label={`Discard: ${title}`} onPress={discard} />}
      >
        <Cluster>
          <StatusChip {...STANDINGS[refusal ? 'refused' : 'pending']} />
          {driver && <StatusChip tone="neutral" label={`For ${driver.displayName}`} />}
        </Cluster>
        {refusal && (
          <AppText variant="note" tone="red">
            {Object.values(refusal.fields)[0] ?? refusal.message}
          </AppText>
        )}
      </ListRow>
    );
  }

  return (
    <ScreenFrame label="On this device" title="Unsent" banner={<ConnectionNotice />}>
      <CappedRows rows={entries} draw={row} />
      {entries.length === 0 && (
        <EmptyState
          icon="checkmark"
          title="Nothing is waiting."
          message="What you write with no connection waits here until it is sent."
        />
      )}
    </ScreenFrame>
  );
}
