import type { SheetFormat } from '@crew-travel/contract/imports/sheetLimits';
import type { RoomingList } from '@crew-travel/contract/imports/sheets';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { counted } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, Card, Cluster, Divider, Note, Notice, StatusChip } from '@/components/core';
import { useMarkListSent } from '@/hooks/api/useRooms';
import { useSheetDownload } from '@/hooks/api/useSheets';
import { useNow } from '@/hooks/ui/useNow';
import { travelPaths } from '@/lib/api/travelPaths';
import { showToast } from '@/lib/feedback/toast';
import { recentText } from '@/lib/time/formats';

const CHANGES_SHOWN = 8;

interface Props {
  weekend: Weekend;
  list: RoomingList;
  format: SheetFormat;
}

export function HotelListCard({ weekend, list, format }: Props): ReactElement {
  const { id: weekendId, name: weekendName } = weekend;
  const now = useNow();
  const { hotelId, hotelName, sentAt, changes, unnumberedCount } = list;
  const { download, busy } = useSheetDownload();
  const markSent = useMarkListSent(weekendId, hotelId);
  const [takenDigest, setTakenDigest] = useState<string | null>(null);
  const isUpToDate = sentAt !== null && changes.length === 0;

  async function take(path: string, what: string): Promise<void> {
    const name = `${what} ${hotelName} ${weekendName}`;
    if (await download({ path, name, format, params: { hotelId } })) setTakenDigest(list.digest);
  }

  async function confirmSent(digest: string): Promise<void> {
    if (!(await markSent(digest))) return;
    setTakenDigest(null);
    showToast(`Marked as sent to ${hotelName}.`);
  }

  const size = [
    counted(list.roomCount, 'room'),
    counted(list.guestCount, 'guest'),
    unnumberedCount > 0 && `${unnumberedCount} without a number`,
  ];
  return (
    <Card>
      <Cluster>
        <AppText variant="card" heading={3}>
          {hotelName}
        </AppText>
        <StatusChip
          tone={isUpToDate ? 'green' : 'amber'}
          label={
            isUpToDate
              ? 'Up to date'
              : sentAt
                ? `${counted(changes.length, 'change')} to send`
                : 'Not sent yet'
          }
        />
      </Cluster>
      <Note>
        {[...size, sentAt && `sent ${recentText(Date.parse(sentAt), weekend.timezone, now)}`]
          .filter(Boolean)
          .join(' · ')}
      </Note>
      {changes.length > 0 && <Divider />}
      {changes.slice(0, CHANGES_SHOWN).map(({ change, guest, detail }, index) => (
        <Note key={index}>
          <AppText variant="noteStrong">{`${change}: ${guest}`}</AppText>
          {`  ${detail}`}
        </Note>
      ))}
      {changes.length > CHANGES_SHOWN && (
        <AppText variant="note">{`and ${changes.length - CHANGES_SHOWN} more`}</AppText>
      )}
      <Cluster>
        {changes.length > 0 && (
          <ActionButton
            compact
            icon="share"
            label="Changes only"
            accessibilityLabel={`Changes only for ${hotelName}`}
            disabled={busy}
            onPress={() => void take(travelPaths.sheets.roomChanges(weekendId), 'Rooming changes')}
          />
        )}
        <ActionButton
          compact
          kind={sentAt ? 'secondary' : 'primary'}
          icon="share"
          label="Rooming list"
          accessibilityLabel={`Rooming list for ${hotelName}`}
          disabled={busy}
          onPress={() => void take(travelPaths.sheets.rooms(weekendId), 'Rooming list')}
        />
      </Cluster>
      {!isUpToDate && (
        <Notice
          message="Once the hotel has it, changes are counted from this list."
          action={{ label: 'Mark as sent', onPress: () => confirmSent(takenDigest ?? list.digest) }}
        />
      )}
    </Card>
  );
}
