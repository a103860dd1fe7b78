import type { ProposalLine } from '@crew-travel/contract/mending/proposal';
import type { ReactElement } from 'react';
import { AppText, ListRow, StatusChip, type StatusTone } from '@/components/core';
import { dotted } from '@/lib/itinerary/itemWords';

const TONES: Record<ProposalLine['verb'], StatusTone> = {
  Deleted: 'red',
  'Taken off': 'red',
  Freed: 'red',
  Unlinked: 'neutral',
  New: 'green',
  'Put on': 'green',
  Moved: 'amber',
  'To book': 'amber',
};

interface Props {
  line: ProposalLine;
  describe: (userIds: string[]) => string;
}

export function ProposalRow({ line: { verb, title, detail, userIds }, describe }: Props): ReactElement {
  return (
    <ListRow
      testID="proposal-line"
      title={title}
      detail={detail}
      trailing={<StatusChip label={verb} tone={TONES[verb]} />}
    >
      {userIds.length > 0 && (
        <AppText variant="note">
          {dotted(describe(userIds), userIds.length > 2 ? String(userIds.length) : '')}
        </AppText>
      )}
    </ListRow>
  );
}
