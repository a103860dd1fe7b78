import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Notice, ScreenFrame } from '@/components/core';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { ImportFooter } from '@/components/office/imports/ImportFooter';
import { useBookingImport } from '@/hooks/api/useBookings';
import { usePlanAction } from '@/hooks/api/usePlan';
import { useFileDrop } from '@/hooks/ui/useFileDrop';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { errorWords } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { pastedFile, type DroppedFile } from '@/lib/imports/droppedFile';
import { pickBookings, pickPassPhotos } from '@/lib/imports/pickBookings';
import type { OfficeView } from '@/lib/office/officeView';
import { BookingReview } from './BookingReview';
import { DropStep } from './DropStep';
import { ReadingProgress } from './ReadingProgress';

interface Props {
  office: OfficeView;
  /** The drop that another weekend has passed on, and the weekends that have had it. */
  brought: DroppedFile[] | undefined;
  visited: string[];
  onDone: (nextWeekendId: string | undefined, files: DroppedFile[]) => void;
}

export function BookingFlow({ office, brought, visited, onDone }: Props): ReactElement {
  const { weekend } = office.plan;
  const drop = useBookingImport(weekend.id, office.drafting ? 'draft' : 'live');
  const { announce } = usePlanAction(weekend.id);
  const [pasted, setPasted] = useState('');
  const [files, setFiles] = useState(brought ?? []);
  const guard = useUnsavedGuard(pasted !== '' || Object.keys(drop.choices).length > 0);
  const { preview, openCount, untickedCount: unticked } = drop;

  const read = (all: DroppedFile[]): void => void drop.open(() => all, preview ? drop.choices : {});
  function add(more: DroppedFile[]): void {
    if (more.length === 0 || drop.applying) return;
    const all = [...((drop.reading ? files : drop.file) ?? []), ...more];
    setFiles(all);
    read(all);
  }
  const addingFrom = (picker: typeof pickBookings) => (): void =>
    void picker().then(add, (error: unknown) => showToast(errorWords(error)));
  const pickers = {
    onChooseFiles: addingFrom(pickBookings),
    onChoosePhotos: pickPassPhotos && addingFrom(pickPassPhotos),
  };
  const isHovering = useFileDrop(add);
  const readBrought = useEffectEvent(() => brought && read(brought));
  useEffect(() => readBrought(), []);

  const next = preview?.elsewhere?.find(({ weekendId }) => !visited.includes(weekendId));
  const addsAnything = !!preview && (preview.changesPlan || preview.counts.new + preview.counts.changed > 0);
  // Documents alone start no draft, though they wait with one that has begun.
  const canWait = !!preview?.changesPlan || openCount > 0 || office.draft.length > 0;
  const mustWait = office.drafting && canWait;

  async function finish(into: 'live' | 'draft'): Promise<void> {
    const result = await drop.apply(into);
    if (!result) return;
    if (into === 'draft') showToast('Added to your draft. Nobody sees it until you publish.');
    else if (result.change?.number) announce('Added', result.change);
    guard.release();
    onDone(next?.weekendId, drop.file ?? []);
  }

  const effects = [
    addsAnything ? 'Each person gets only their own.' : 'This adds nothing here.',
    unticked > 0 && `${unticked} not ticked, and left as before.`,
    next && `${next.name} comes next.`,
  ];
  const footer = (
    <ImportFooter
      flow={drop}
      effect={effects.filter(Boolean).join(' ')}
      canDraft={canWait}
      liveLabel={!mustWait && (addsAnything || openCount > 0 ? 'Publish' : next ? 'Continue' : 'Done')}
      onFinish={finish}
    />
  );
  const isUnread = files !== drop.file || !drop.current;
  const retry = isUnread ? { label: 'Try again', onPress: () => read(files) } : undefined;

  return (
    <ScreenFrame
      key={preview ? 'review' : 'drop'}
      width="desk"
      label={preview ? `Add bookings · ${weekend.name}` : weekend.name}
      title={preview ? 'Is this right?' : 'Add bookings'}
      back={preview ? drop.close : undefined}
      footer={preview && footer}
      banner={
        <>
          <OfflineEditsNotice />
          {drop.progress && <ReadingProgress {...drop.progress} />}
          {drop.fault && <Notice tone="red" message={drop.fault} action={retry} />}
        </>
      }
    >
      {preview ? (
        <BookingReview drop={drop} preview={preview} people={office.people} {...pickers} />
      ) : (
        <DropStep
          isHovering={isHovering}
          reading={drop.reading}
          pasted={pasted}
          onPaste={setPasted}
          onReadPasted={() => add([pastedFile(pasted)])}
          {...pickers}
        />
      )}
    </ScreenFrame>
  );
}
