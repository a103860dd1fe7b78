import type { Paper, PaperReview } from '@crew-travel/contract/paperwork/papers';
import type { ReactElement } from 'react';
import { Notice } from '@/components/core';
import { RemovePaperButton } from '@/components/papers/RemovePaperButton';
import { usePaperRequests, usePaperWrites } from '@/hooks/api/usePapers';
import { useNow } from '@/hooks/ui/useNow';
import { askToConfirm } from '@/lib/feedback/confirm';
import { dateWithYearText, localToday } from '@/lib/time/formats';
import { ReviewButtons } from './ReviewButtons';

export function PaperActions({ paper, onDone }: { paper: Paper; onDone: () => void }): ReactElement {
  const writes = usePaperWrites();
  const requests = usePaperRequests().data;
  const today = localToday(useNow());
  const answerable = requests?.filter(
    ({ userId, type, state }) => state === 'open' && userId === paper.userId && type === paper.type,
  );
  const review = (verdict: PaperReview) => writes.review(paper.id, verdict).then(onDone);

  async function accept(): Promise<void> {
    const isMeant =
      !paper.expiresOn ||
      paper.expiresOn >= today ||
      (await askToConfirm({
        title: 'This paper has expired',
        message: `It was valid until ${dateWithYearText(paper.expiresOn)}. Reject it to ask for a new one.`,
        confirmLabel: 'Accept anyway',
      }));
    if (isMeant) await review({ status: 'accepted' });
  }

  return (
    <>
      {paper.status !== 'rejected' &&
        answerable?.map(({ id, description }) => (
          <Notice
            key={id}
            tone="amber"
            title="A request is still open"
            message={description || 'This paper was sent without it.'}
            action={{ label: 'Tie to it', onPress: () => void writes.tie(id, paper.id) }}
          />
        ))}
      {paper.status === 'submitted' && (
        <ReviewButtons
          agreeLabel="Accept"
          onAgree={accept}
          onReject={(rejectReason) => review({ status: 'rejected', rejectReason })}
        />
      )}
      <RemovePaperButton paper={paper} requests={requests} onRemoved={onDone} />
    </>
  );
}
