import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import { useState, type ReactElement } from 'react';
import { RowGroup, SectionHeading, ToolButton } from '@/components/core';
import { useParty } from '@/hooks/api/useParty';
import { TravellerRow } from './TravellerRow';

/** A full van. */
const SHOWN_AT_FIRST = 8;

function headingOf({ type, stay }: ItineraryItem): string {
  if (stay) return 'Sharing with';
  return type === 'flight' || type === 'transfer' ? 'Also aboard' : 'With you';
}

/** The others on an item. The trip names them, and the party's list adds their numbers. */
export function Companions({ item, trip }: { item: ItineraryItem; trip: Trip }): ReactElement | null {
  const party = useParty(item.weekendId).data ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const ids = item.stay?.roommateIds ?? item.assigneeIds.filter((id) => id !== trip.personId);
  const listed = party.filter(({ id }) => ids.includes(id));
  const names = item.stay
    ? ids.flatMap((id) => trip.names[id] ?? [])
    : item.companions.map(({ displayName }) => displayName);
  const people = [
    ...listed.map(({ id, displayName, phone }) => ({ key: id, name: displayName, phone })),
    ...names
      .filter((name) => !listed.some(({ displayName }) => displayName === name))
      .map((name, index) => ({ key: String(index), name, phone: '' })),
  ];
  if (people.length === 0) return null;
  const shown = showsAll ? people : people.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <SectionHeading small title={`${headingOf(item)}${people.length > 1 ? ` · ${people.length}` : ''}`} />
      <RowGroup>
        {shown.map(({ key, ...person }) => (
          <TravellerRow key={key} {...person} />
        ))}
      </RowGroup>
      {shown.length < people.length && (
        <ToolButton label={`Show all ${people.length}`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
