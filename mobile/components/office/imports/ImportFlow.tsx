import type { Person } from '@crew-travel/contract/people/people';
import type { ImportKind, ImportPreview } from '@crew-travel/contract/imports/sheets';
import { counted } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { ActionButton, Notice, ScreenFrame } from '@/components/core';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { useSheetImport } from '@/hooks/api/useSheets';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { IMPORT_WORDS } from '@/lib/imports/importWords';
import { pickSheet } from '@/lib/imports/pickSheet';
import { ColumnsStep } from './ColumnsStep';
import { ImportFooter } from './ImportFooter';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';
import { StepBar, type ImportStep } from './StepBar';

interface Props {
  kind: ImportKind;
  weekendId?: string;
  label: string;
  people: Person[];
  /** While a draft is being made, an import joins it. */
  drafting?: boolean;
  onDone: (result: ImportPreview) => void;
}

export function ImportFlow({
  kind,
  weekendId,
  label,
  people,
  drafting = false,
  onDone,
}: Props): ReactElement {
  const sheet = useSheetImport(kind, weekendId, drafting ? 'draft' : 'live');
  const [pasted, setPasted] = useState('');
  const [mapping, setMapping] = useState(false);
  const { preview, openCount, untickedCount } = sheet;
  const guard = useUnsavedGuard(pasted !== '' || Object.keys(sheet.choices).length > 0);

  const step: ImportStep = preview ? (mapping ? 'Columns' : 'Review') : 'Sheet';
  const ticked = new Set(sheet.choices.remove);
  const removedCount = preview?.rows.filter(({ id }) => id && ticked.has(id)).length ?? 0;
  const changeCount = (preview ? preview.counts.new + preview.counts.changed : 0) + removedCount;
  const titles = {
    Sheet: IMPORT_WORDS[kind].question,
    Columns: 'What is in each column?',
    Review: 'Is this right?',
  };

  function goTo(next: ImportStep): void {
    setMapping(next === 'Columns');
    if (next === 'Sheet') sheet.close();
  }

  async function finish(into: 'live' | 'draft'): Promise<void> {
    const result = await sheet.apply(into);
    if (!result) return;
    guard.release();
    onDone(result);
  }
  const effect =
    changeCount > 0
      ? `${counted(changeCount, 'change')}, saved together or not at all.`
      : 'This sheet changes nothing.';
  const liveLabel =
    changeCount === 0 && openCount === 0
      ? 'Done'
      : weekendId
        ? 'Publish'
        : `Save ${kind === 'people' ? 'people' : 'weekends'}`;
  const footer = (
    <ImportFooter
      flow={sheet}
      effect={effect + (untickedCount > 0 ? ` ${untickedCount} not ticked, and left as before.` : '')}
      canDraft={weekendId !== undefined && (drafting || liveLabel !== 'Done')}
      liveLabel={!drafting && liveLabel}
      onFinish={finish}
    >
      {mapping && <ActionButton grow label="Continue" onPress={() => goTo('Review')} />}
    </ImportFooter>
  );
  const retry =
    preview && !sheet.current ? { label: 'Try again', onPress: () => sheet.choose({}) } : undefined;

  return (
    <ScreenFrame
      key={step}
      width="desk"
      label={label}
      title={titles[step]}
      back={preview ? () => goTo(mapping ? 'Review' : 'Sheet') : undefined}
      footer={preview && footer}
      banner={
        <>
          <StepBar step={step} onChoose={goTo} />
          <OfflineEditsNotice />
          {sheet.fault && <Notice tone="red" message={sheet.fault} action={retry} />}
        </>
      }
    >
      {!preview ? (
        <SourceStep
          kind={kind}
          pasted={pasted}
          reading={sheet.reading}
          onPaste={setPasted}
          onChooseFile={() => void sheet.open(pickSheet)}
          onReadPasted={() =>
            void sheet.open(() => ({
              bytes: new TextEncoder().encode(pasted),
              name: 'Pasted cells',
              mime: 'text/plain',
            }))
          }
        />
      ) : mapping ? (
        <ColumnsStep preview={preview} onChoose={sheet.choose} />
      ) : (
        <ReviewStep sheet={sheet} preview={preview} people={people} onOpenColumns={() => goTo('Columns')} />
      )}
    </ScreenFrame>
  );
}
