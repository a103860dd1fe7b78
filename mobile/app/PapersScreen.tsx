import type { ReactElement } from 'react';
import { PersonFrame } from '@/components/shell/PersonFrame';
import { ActionButton, AppText, EmptyState, RowGroup, SectionHeading } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { PaperForm } from '@/components/papers/PaperForm';
import { PaperRow } from '@/components/papers/PaperRow';
import { PaperDrawer } from '@/components/papers/PaperDrawer';
import { RemovePaperButton } from '@/components/papers/RemovePaperButton';
import { RequestRow } from '@/components/papers/RequestRow';
import { usePapers } from '@/hooks/api/usePapers';
import { useActing } from '@/hooks/session/useActing';
import { usePersonDrawer } from '@/hooks/session/usePersonDrawer';
import { travelPaths } from '@/lib/api/travelPaths';
import { rejectedFor } from '@/lib/paperwork/outstanding';

export default function PapersScreen(): ReactElement {
  const { person, readOnly } = useActing();
  const { held, requests, unsent, outstanding } = usePapers();
  const [openId, setOpenId] = usePersonDrawer();
  const papers = held.data ?? [];
  const request = requests.data?.find(({ id }) => id === openId);
  const entry = unsent.find(({ id }) => id === openId);
  const paper = papers.find(({ clientId }) => clientId === openId);
  // A paper is looked at by its client id, and corrected by its own or through the request that it reopened.
  const rejected = request ? rejectedFor(request, papers) : papers.find(({ id }) => id === openId);
  const drawer = { label: person.displayName, onClose: () => setOpenId(undefined) };

  return (
    <PersonFrame
      title="Papers"
      read={held}
      footer={<ActionButton label="New paper" onPress={() => setOpenId('new')} />}
    >
      <ReadState reads={[held, requests]} />
      {requests.data && <SectionHeading small title="Outstanding" />}
      {requests.data && outstanding.length === 0 && (
        <AppText tone="quiet">The team needs nothing just now.</AppText>
      )}
      {outstanding.length > 0 && (
        <RowGroup>
          {outstanding.map((open) => (
            <RequestRow
              key={open.id}
              request={open}
              onPress={readOnly ? undefined : () => setOpenId(open.id)}
            />
          ))}
        </RowGroup>
      )}
      {papers.length + unsent.length > 0 ? (
        <>
          <SectionHeading small title="Held papers" />
          <RowGroup>
            {unsent.map(({ id, payload, refusal }) => (
              <PaperRow
                key={id}
                paper={payload}
                standing={refusal ? 'refused' : 'pending'}
                onPress={() => setOpenId(id)}
              />
            ))}
            {papers.map((stored) => (
              <PaperRow
                key={stored.id}
                paper={stored}
                standing={stored.status}
                fulfilsRequest={
                  stored.status === 'submitted' && requests.data?.some(({ paperId }) => paperId === stored.id)
                }
                onPress={() => setOpenId(stored.clientId)}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        held.data && (
          <EmptyState
            icon="id-card"
            title="No papers yet."
            message="Photograph a passport, visa or licence to send it to the travel office."
          />
        )
      )}
      {(openId === 'new' || request || rejected || entry?.refusal) && (
        <PaperForm request={request} refused={entry} rejected={rejected} onClose={drawer.onClose} />
      )}
      {entry && !entry.refusal && (
        <PaperDrawer {...drawer} paper={entry.payload} source={{ unsent: entry }} />
      )}
      {paper && (
        <PaperDrawer
          {...drawer}
          paper={paper}
          source={{ ...paper, list: travelPaths.papers.own }}
          footer={
            !readOnly && (
              <>
                {paper.status === 'rejected' && (
                  <ActionButton label="Correct and send again" onPress={() => setOpenId(paper.id)} />
                )}
                <RemovePaperButton paper={paper} requests={requests.data} onRemoved={drawer.onClose} />
              </>
            )
          }
        />
      )}
    </PersonFrame>
  );
}
