import type { Person } from '@crew-travel/contract/people/people';
import type { ImportPreview } from '@crew-travel/contract/imports/sheets';
import { counted } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { FigureStrip, ListRow, Notice, RowGroup } from '@/components/core';
import type { SheetImport } from '@/hooks/api/useSheets';
import { OUTCOME_WORDS } from '@/lib/imports/importWords';
import { DeskColumns } from './DeskColumns';
import { LossList } from './LossList';
import { PreviewList } from './PreviewList';
import { QuestionList } from './QuestionList';

interface Props {
  sheet: SheetImport;
  preview: ImportPreview;
  people: Person[];
  onOpenColumns: () => void;
}

export function ReviewStep({ sheet, preview, people, onOpenColumns }: Props): ReactElement {
  const { counts, columns, notices, questions } = preview;
  const unused = columns.filter(({ field, samples }) => !field && samples.length > 0);
  const { cells = {}, skipRows = [], remove = [] } = sheet.choices;
  const mended = Object.keys(cells).length + skipRows.length;
  const side = (
    <>
      <FigureStrip
        figures={(['new', 'changed', 'unchanged', 'gone'] as const).map((outcome) => ({
          label: OUTCOME_WORDS[outcome],
          value: counts[outcome],
        }))}
      />
      <QuestionList
        questions={questions}
        people={people}
        onChoose={sheet.choose}
        onOpenColumns={onOpenColumns}
      />
      {notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
      <RowGroup>
        <ListRow
          icon="grid"
          title={`${sheet.file?.name}: ${counted(columns.filter(({ field }) => field).length, 'column')} read`}
          detail={
            unused.length > 0
              ? `Not used: ${unused.map(({ heading, letter }) => heading || letter).join(', ')}`
              : 'Nothing is left unused'
          }
          onPress={onOpenColumns}
        />
        {mended > 0 && (
          <ListRow
            icon="arrow-undo"
            title="Start the answers again"
            detail={`${counted(mended, 'correction')} made here, and not in your file`}
            onPress={() => sheet.choose(null)}
          />
        )}
      </RowGroup>
    </>
  );
  return (
    <>
      <LossList losses={preview.losses} ticked={remove} onTick={(ids) => sheet.choose({ remove: ids })} />
      <DeskColumns side={side}>
        <PreviewList preview={preview} remove={remove} />
      </DeskColumns>
    </>
  );
}
