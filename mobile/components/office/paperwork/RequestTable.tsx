import type { PaperRequest } from '@crew-travel/contract/paperwork/papers';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/core';
import type { Column } from '@/components/office/tables/DeskRow';
import { DeskTable } from '@/components/office/tables/DeskTable';
import { DeskTools } from '@/components/office/tables/DeskTools';
import { RequestChips } from '@/components/papers/RequestChips';
import { RequestRow } from '@/components/papers/RequestRow';
import { usePaperRequests, usePaperWrites } from '@/hooks/api/usePapers';
import { useTeamNames } from '@/hooks/api/usePeople';
import { useSearch } from '@/hooks/ui/useSearch';
import { confirmThen } from '@/lib/feedback/confirmThen';
import { PAPER_TYPES } from '@/lib/paperwork/words';

const STATE_ORDER = ['open', 'fulfilled', 'cancelled'];

const typeOf = ({ type }: PaperRequest): string => PAPER_TYPES[type].label;

export function RequestTable({ views }: { views: ReactNode }): ReactElement {
  const read = usePaperRequests();
  const writes = usePaperWrites();
  const { nameOf } = useTeamNames();
  const requests = [...(read.data ?? [])].sort(
    (one, other) => STATE_ORDER.indexOf(one.state) - STATE_ORDER.indexOf(other.state),
  );
  const search = useSearch(requests, (request) => [
    nameOf(request.userId),
    typeOf(request),
    request.description,
  ]);

  const cancel = ({ id, userId }: PaperRequest) =>
    confirmThen(
      {
        title: 'Cancel this request?',
        message: `${nameOf(userId)} will no longer be asked.`,
        confirmLabel: 'Cancel request',
        cancelLabel: 'Keep it',
      },
      () => writes.cancel(id),
    );
  const cancelButton = (request: PaperRequest): ReactNode =>
    request.state === 'open' && (
      <IconButton
        kind="bare"
        icon="close"
        label={`Cancel the request to ${nameOf(request.userId)}`}
        onPress={() => void cancel(request)}
      />
    );

  const columns: Column<PaperRequest>[] = [
    { title: 'Person', look: 'name', cell: ({ userId }) => nameOf(userId) },
    { title: 'Paper', width: 90, cell: typeOf },
    {
      title: 'What is needed',
      look: 'quiet',
      flex: 1.6,
      cell: ({ description, state, rejectReason }) =>
        dotted(description, state === 'open' && rejectReason ? `Rejected: ${rejectReason}` : ''),
    },
    { title: 'Status', cell: (request) => <RequestChips request={request} /> },
  ];

  return (
    <DeskTable
      search={search}
      keyOf={({ id }) => id}
      columns={columns}
      actions={{ width: 52, of: cancelButton }}
      phoneRow={(request) => (
        <RequestRow request={request} owner={nameOf(request.userId)} actions={cancelButton(request)} />
      )}
      tools={<DeskTools search={search} searchLabel="Person or paper" views={views} />}
      read={read}
      empty={{
        icon: 'id-card',
        title: 'No requests yet.',
        message: 'Ask one person or a whole group for a passport, visa or licence.',
      }}
    />
  );
}
