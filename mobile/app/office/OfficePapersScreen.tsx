import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScreenFrame, Segmented } from '@/components/core';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { MainAction } from '@/components/office/tables/MainAction';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { PaperTable } from '@/components/office/paperwork/PaperTable';
import { RequestForm, type RequestStart } from '@/components/office/paperwork/RequestForm';
import { RequestTable } from '@/components/office/paperwork/RequestTable';

const VIEWS = [
  { value: 'review', label: 'To review' },
  { value: 'requests', label: 'Requests' },
  { value: 'held', label: 'Reviewed' },
] as const;

/** `askOf` opens a request to that person. */
type Link = { view?: string; askOf?: string; type?: 'passport' | 'visa' } | undefined;

export default function OfficePapersScreen({
  route: { params: link = {} },
}: StaticScreenProps<Link>): ReactElement {
  const [view, setView] = useState(
    VIEWS.find(({ value }) => value === link.view)?.value ?? (link.askOf ? 'requests' : 'review'),
  );
  const [request, setRequest] = useState<RequestStart | null>(
    link.askOf ? { userId: [link.askOf], type: link.type === 'visa' ? 'visa' : 'passport' } : null,
  );
  const views = <Segmented label="Show" options={VIEWS} value={view} onChange={setView} />;

  function startRequest(): void {
    setView('requests');
    setRequest({ userId: [], type: 'passport' });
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
      {request && <RequestForm start={request} onClose={() => setRequest(null)} />}
    </ScreenFrame>
  );
}
