import type { ImportPreview } from '@crew-travel/contract/imports/sheets';
import type { Person } from '@crew-travel/contract/people/people';
import { counted } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { FigureStrip, ListRow, Notice, RowGroup } from '@/components/core';
import { DeskColumns } from '@/components/office/imports/DeskColumns';
import { LossList } from '@/components/office/imports/LossList';
import { PreviewList } from '@/components/office/imports/PreviewList';
import { QuestionList } from '@/components/office/imports/QuestionList';
import type { BookingImport } from '@/hooks/api/useBookings';
import { OUTCOME_WORDS } from '@/lib/imports/importWords';
import { BookingRow } from './BookingRow';

interface Props {
  drop: BookingImport;
  preview: ImportPreview;
  people: Person[];
  onChooseFiles: () => void;
  onChoosePhotos?: () => void;
}

export function BookingReview({ drop, preview, people, onChooseFiles, onChoosePhotos }: Props): ReactElement {
  const { remove = [], answers = {}, skipRows = [] } = drop.choices;
  const side = (
    <>
      <FigureStrip
        figures={(['new', 'changed', 'unchanged', 'skipped'] as const).map((outcome) => ({
          label: OUTCOME_WORDS[outcome],
          value: preview.counts[outcome],
        }))}
      />
      {preview.notices.map((notice) => (
        <Notice key={notice} tone="amber" message={notice} />
      ))}
      <QuestionList questions={preview.questions} people={people} onChoose={drop.choose} />
      <RowGroup>
        <ListRow
          icon="document-attach"
          title="Add more files"
          detail={`${counted(drop.file?.length ?? 0, 'file')} so far`}
          onPress={onChooseFiles}
        />
        {onChoosePhotos && <ListRow icon="images" title="Add photos" onPress={onChoosePhotos} />}
        {Object.keys(answers).length + skipRows.length > 0 && (
          <ListRow icon="arrow-undo" title="Start the answers again" onPress={() => drop.choose(null)} />
        )}
      </RowGroup>
    </>
  );
  return (
    <>
      <LossList losses={preview.losses} ticked={remove} onTick={(ids) => drop.choose({ remove: ids })} />
      <DeskColumns side={side}>
        <PreviewList preview={preview} remove={remove} Row={BookingRow} />
      </DeskColumns>
    </>
  );
}
