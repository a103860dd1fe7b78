import type { Filling } from '@crew-travel/contract/rooms/fillRooms';
import { headCount } from '@crew-travel/contract/plan/roomNights';
import type { ReactElement } from 'react';
import { FigureStrip, Initials, ListRow, Note, RowGroup } from '@/components/core';
import type { NameOf } from '@/lib/office/officeView';
import { nightsText } from '@/lib/rooms/nightWords';

const MOST_NAMED = 12;

/** What a proposal would do, before it is made. */
export function FillOutcome({ filling, nameOf }: { filling: Filling; nameOf: NameOf }): ReactElement {
  const { plan, placed, unplaced } = filling;
  const more = unplaced.length - MOST_NAMED;
  return (
    <>
      <FigureStrip
        figures={[
          { label: 'Placed', value: headCount([...placed, ...unplaced]) - headCount(unplaced) },
          { label: 'Left over', value: headCount(unplaced), attention: unplaced.length > 0 },
          {
            label: 'Rooms spare',
            value: plan.rooms.filter(({ occupants }) => occupants.length === 0).length,
          },
        ]}
      />
      {unplaced.length > 0 && (
        <>
          <Note>
            On these nights no room is free, and no free bed is beside someone they may share with. Add rooms,
            or place them by hand.
          </Note>
          <RowGroup>
            {unplaced.slice(0, MOST_NAMED).map((want) => (
              <ListRow
                key={`${want.userId} ${want.checkIn}`}
                leading={<Initials name={nameOf(want.userId)} />}
                title={nameOf(want.userId)}
                detail={nightsText(want)}
              />
            ))}
            {more > 0 && <ListRow title={`And ${more} more`} />}
          </RowGroup>
        </>
      )}
    </>
  );
}
