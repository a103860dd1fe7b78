import type { Paper, PaperRequest, PaperReview } from '@crew-travel/contract/papers';
import { useState, type ReactElement } from 'react';
import { ActionButton, EmptyState, IconButton, ScreenFrame, Segmented } from '@/components/core';
import { CappedRows } from '@/components/forms/CappedRows';
import { ReadState } from '@/components/forms/ReadState';
import { ReviewButtons } from '@/components/forms/ReviewButtons';
import { OfflineEditsNotice } from '@/components/office/OfflineEditsNotice';
import { PaperRow } from '@/components/papers/PaperRow';
import { PaperSheet } from '@/components/papers/PaperSheet';
import { RequestForm } from '@/components/papers/RequestForm';
import { RequestRow } from '@/components/papers/RequestRow';
import { useOfficeRead } from '@/hooks/api/useOfficeRead';
import { usePaperDesk } from '@/hooks/api/usePapers';
import { useTeamNames } from '@/hooks/api/useTeamNames';
import { paperPaths } from '@/lib/api/paths/papers';
import { confirmThen } from '@/lib/feedback/confirmThen';
import { choicesOf } from '@/lib/papers/words';

const VIEWS = {
  review: { label: 'To review', empty: 'Nothing to review.' },
  requests: { label: 'Requests', empty: 'No requests yet.' },
  held: { label: 'Reviewed', empty: 'No papers reviewed yet.' },
};
const STATE_ORDER = ['open', 'fulfilled', 'cancelled'];

export default function OfficePapersScreen(): ReactElement {
  const papers = useOfficeRead<Paper[]>(paperPaths.all);
  const requests = useOfficeRead<PaperRequest[]>(paperPaths.requests);
  const desk = usePaperDesk();
  const { nameOf } = useTeamNames();
  const [view, setView] = useState<keyof typeof VIEWS>('review');
  const [openId, setOpenId] = useState<string>();
  const opened = papers.data?.find(({ id }) => id === openId);
  const close = () => setOpenId(undefined);

  const shownPapers = (view === 'requests' ? [] : (papers.data ?? [])).filter(
    ({ status }) => (status === 'submitted') === (view === 'review'),
  );
  const shownRequests = (view === 'requests' ? [...(requests.data ?? [])] : []).sort(
    (one, other) => STATE_ORDER.indexOf(one.state) - STATE_ORDER.indexOf(other.state),
  );
  const review = ({ id }: Paper, verdict: PaperReview) => desk.review(id, verdict).then(close);
  const cancel = ({ id, userId }: PaperRequest) =>
    confirmThen(
      {
        title: 'Cancel this request?',
        message: `${nameOf(userId)} will no longer be asked.`,
        confirmLabel: 'Cancel request',
        cancelLabel: 'Keep it',
      },
      () => desk.cancel(id),
    );

  function startRequest(): void {
    setView('requests');
    setOpenId('new');
  }

  return (
    <ScreenFrame
      label="Office"
      title="Papers"
      banner={<OfflineEditsNotice />}
      footer={<ActionButton label="Request a paper" onPress={startRequest} />}
    >
      <Segmented label="Show" options={choicesOf(VIEWS)} value={view} onChange={setView} />
      <ReadState reads={[papers, requests]} />
      {papers.data && requests.data && shownPapers.length + shownRequests.length === 0 && (
        <EmptyState
          icon="id-card"
          title={VIEWS[view].empty}
          message="Request a paper, and it appears here when it is sent."
        />
      )}
      <CappedRows
        rows={shownPapers}
        draw={(paper) => (
          <PaperRow
            key={paper.id}
            paper={paper}
            standing={paper.status}
            owner={nameOf(paper.userId)}
            onPress={() => setOpenId(paper.id)}
          />
        )}
      />
      <CappedRows
        rows={shownRequests}
        draw={(request) => (
          <RequestRow
            key={request.id}
            request={request}
            owner={nameOf(request.userId)}
            actions={
              request.state === 'open' && (
                <IconButton
                  icon="close"
                  label={`Cancel the request to ${nameOf(request.userId)}`}
                  onPress={() => void cancel(request)}
                />
              )
            }
          />
        )}
      />
      {openId === 'new' && <RequestForm onClose={close} />}
      {opened && (
        <PaperSheet
          paper={opened}
          source={opened}
          label={nameOf(opened.userId)}
          onClose={close}
          footer={
            opened.status === 'submitted' && (
              <ReviewButtons
                agreeLabel="Accept"
                onAgree={() => review(opened, { status: 'accepted' })}
                onReject={(rejectReason) => review(opened, { status: 'rejected', rejectReason })}
              />
            )
          }
        />
      )}
    </ScreenFrame>
  );
}
