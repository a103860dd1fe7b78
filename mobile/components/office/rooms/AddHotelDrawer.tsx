import { hotelKey } from '@crew-travel/contract/rooms/hotelNames';
import type { HotelFields } from '@crew-travel/contract/plan/plan';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  ListRow,
  LoadingState,
  RowGroup,
  SearchField,
  Drawer,
} from '@/components/core';
import { useKnownHotels } from '@/hooks/api/useRooms';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { errorWords } from '@/lib/api/errors';
import { HotelDrawer } from './HotelDrawer';

const MOST_SHOWN = 30;

/** Offers the hotels of the team's other weekends, so that each is typed in once. */
export function AddHotelDrawer({ editor }: { editor: RoomingEditor }): ReactElement {
  const { data, error, isPending } = useKnownHotels();
  const [search, setSearch] = useState('');
  const [start, setStart] = useState<Partial<HotelFields> | null>(null);
  const { hotels, weekend } = editor.office.plan;
  if (start) return <HotelDrawer start={start} editor={editor} />;

  const here = new Set(hotels.map(hotelKey));
  const isNear = (zone: string): number => Number(zone === weekend.timezone);
  const offered = (data ?? [])
    .filter((hotel) => !here.has(hotelKey(hotel)))
    .filter(({ name, address, weekendName }) => matchesSearch(`${name} ${address} ${weekendName}`, search))
    .sort((a, b) => isNear(b.zone) - isNear(a.zone))
    .slice(0, MOST_SHOWN);
  const startNew = (): void => setStart({ name: search.trim() });

  return (
    <Drawer
      open
      title="Which hotel?"
      onClose={() => editor.open(null)}
      footer={<ActionButton label="Enter a new hotel" onPress={startNew} />}
    >
      <SearchField
        label="Name of the hotel"
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={startNew}
      />
      {isPending && <LoadingState />}
      {offered.length > 0 ? (
        <RowGroup>
          {offered.map(({ weekendName, ...hotel }) => (
            <ListRow
              key={hotelKey(hotel)}
              icon="business"
              title={hotel.name}
              detail={dotted(hotel.address, weekendName)}
              onPress={() => setStart(hotel)}
            />
          ))}
        </RowGroup>
      ) : (
        <AppText variant="note" tone={error ? 'red' : 'quiet'}>
          {error
            ? errorWords(error)
            : 'Hotels from the team’s other weekends are offered here, with all their details.'}
        </AppText>
      )}
    </Drawer>
  );
}
