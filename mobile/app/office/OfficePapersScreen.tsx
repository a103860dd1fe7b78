import { useState, type ReactElement } from 'react';
import { ScreenFrame, Segmented } from '@/components/core';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { MainAction } from '@/components/office/tables/MainAction';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { PaperTable } from '@/components/office/paperwork/PaperTable';
import { RequestForm } from '@/components/office/paperwork/RequestForm';
import { RequestTable } from '@/components/office/paperwork/RequestTable';

const VIEWS = [
  { value: 'review', label: 'To review' },
  { value: 'requests', label: 'Requests' },
  { value: 'held', label: 'Reviewed' },
] as const;

export default function OfficePapersScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('review');
  const [requesting, setRequesting] = useState(false);
  const views = <Segmented label="Show" options={VIEWS} value={view} onChange={setView} />;

  function startRequest(): void {
    setView('requests');
    setRequesting(true);
  }

  return (
    <ScreenFrame
      {...DESK_FRAME}
      label="Office"
      title="Papers"
      banner={<OfflineEditsNotice />}
      actions={<MainAction icon="add" label="Request a paper" onPress={startRequest} />}
    >
      {view === 'requests' ? (
        <RequestTable views={views} />
      ) : (
        <PaperTable views={views} reviewed={view === 'held'} />
      )}
      {requesting && <RequestForm onClose={() => setRequesting(false)} />}
    </ScreenFrame>
  );
}
