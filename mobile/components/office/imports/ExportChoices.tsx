import type { SheetFormat } from '@crew-travel/contract/imports/sheetLimits';
import { counted } from '@crew-travel/contract/text/counts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  Card,
  EmptyState,
  ListRow,
  Note,
  Notice,
  RowGroup,
  SectionHeading,
  Segmented,
} from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { useRoomingLists } from '@/hooks/api/useRooms';
import { useSheetDownload } from '@/hooks/api/useSheets';
import { travelPaths } from '@/lib/api/travelPaths';
import type { OfficeView } from '@/lib/office/officeView';
import { DeskColumns } from './DeskColumns';
import { HotelListCard } from './HotelListCard';

const FORMATS = [
  { value: 'xlsx', label: 'Excel (.xlsx)' },
  { value: 'csv', label: 'CSV' },
] as const;

export function ExportChoices({ office }: { office: OfficeView }): ReactElement {
  const navigation = useNavigation();
  const { id: weekendId, name } = office.live.weekend;
  const [format, setFormat] = useState<SheetFormat>('xlsx');
  const { download, busy } = useSheetDownload();
  const lists = useRoomingLists(weekendId);

  const exportAs = (what: string, shape: 'items' | 'people') => (): void =>
    void download({
      path: travelPaths.sheets.plan(weekendId),
      name: `${what} ${name}`,
      format,
      params: { shape },
    });

  const side = (
    <>
      {office.draft.length > 0 && <Notice message="Sheets hold what is published. Your draft is left out." />}
      <SectionHeading title="For the office" />
      <Segmented label="Format" options={FORMATS} value={format} onChange={setFormat} />
      <Card>
        <AppText variant="card" heading={3}>
          The whole plan
        </AppText>
        <Note>{`${counted(office.live.items.length, 'item')}, with everyone’s seats and references. Edit it and import it again: only the cells that you changed are applied.`}</Note>
        <ActionButton icon="share" label="Export the plan" busy={busy} onPress={exportAs('Plan', 'items')} />
      </Card>
      <Card>
        <AppText variant="card" heading={3}>
          A row for each person
        </AppText>
        <Note>Flights out and back, references, hotel and who shares. It imports back too.</Note>
        <ActionButton
          kind="secondary"
          icon="share"
          label="Export the travel sheet"
          busy={busy}
          onPress={exportAs('Travel', 'people')}
        />
      </Card>
    </>
  );
  return (
    <DeskColumns side={side}>
      <SectionHeading title="For the hotels" />
      <ReadState reads={[lists]} />
      {lists.data?.length === 0 && (
        <EmptyState
          icon="bed"
          title="No hotels yet"
          message="Each hotel’s rooming list appears here once the weekend has rooms."
        />
      )}
      {lists.data?.map((list) => (
        <HotelListCard key={list.hotelId} weekend={office.live.weekend} list={list} format={format} />
      ))}
      <RowGroup>
        <ListRow
          icon="download"
          title="Import rooms or a hotel’s reply"
          detail="Fills in room numbers and confirmations"
          onPress={() => navigation.navigate('OfficeImport', { kind: 'rooms', weekendId })}
        />
      </RowGroup>
    </DeskColumns>
  );
}
