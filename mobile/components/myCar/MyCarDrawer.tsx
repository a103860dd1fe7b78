import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { PlanVehicle } from '@crew-travel/contract/plan/plan';
import { aboardByName, HANDOVERS, VEHICLE_FIELDS } from '@crew-travel/contract/plan/vehicleFields';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { AppText, Drawer, IconButton, ListRow, RowGroup } from '@/components/core';
import { TravellerRow } from '@/components/party/TravellerRow';
import { useParty } from '@/hooks/api/useParty';
import { copy } from '@/lib/itinerary/reachOut';
import { instantText } from '@/lib/time/formats';

interface Props {
  label: string;
  vehicle: PlanVehicle;
  trip: Trip;
  onClose: () => void;
}

export function MyCarDrawer({ label, vehicle, trip, onClose }: Props): ReactElement {
  const party = useParty(trip.weekend.id).data;
  const { name, plate, reference, driverIds } = vehicle;
  const nameOf = (userId: string): string => trip.names[userId] ?? FORMER_MEMBER;
  const handovers = HANDOVERS.flatMap((edge) => (vehicle[edge] ? { edge, ...vehicle[edge] } : []));
  return (
    <Drawer open label={label} title={name} onClose={onClose}>
      {plate ? (
        <AppText selectable variant="figure">
          {plate}
        </AppText>
      ) : null}
      {(reference !== '' || handovers.length > 0) && (
        <RowGroup>
          {reference ? (
            <ListRow
              icon="receipt"
              title={reference}
              detail="Reference"
              actions={
                <IconButton icon="copy" label="Copy reference" onPress={() => copy(reference, 'Reference')} />
              }
            />
          ) : null}
          {handovers.map(({ edge, at, zone, location }) => (
            <ListRow
              key={edge}
              icon={edge === 'pickUp' ? 'key' : 'return-down-back'}
              title={instantText(at, zone)}
              detail={dotted(VEHICLE_FIELDS[edge].label, location)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {aboardByName(vehicle, nameOf).map((userId) => (
          <TravellerRow
            key={userId}
            name={nameOf(userId)}
            detail={driverIds.includes(userId) ? 'Driver' : undefined}
            phone={userId === trip.personId ? '' : party?.find((member) => member.id === userId)?.phone}
          />
        ))}
      </RowGroup>
    </Drawer>
  );
}
