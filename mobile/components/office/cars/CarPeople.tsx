import type { Seat } from '@crew-travel/contract/vehicles/vehicleMoves';
import type { ReactElement } from 'react';
import { Chip, StatusChip } from '@/components/core';
import { InHand } from '@/components/office/placing/InHand';
import { WaitingPane } from '@/components/office/placing/WaitingPane';
import type { CarsDesk } from '@/hooks/cars/useCarsDesk';
import { travelWords } from '@/lib/cars/travelWords';
import { dotted } from '@/lib/itinerary/itemWords';

export function WithoutACar({ desk }: { desk: CarsDesk }): ReactElement {
  const { waiting, needing, held, office, travelOf } = desk;
  const allRide = needing.length === 0 && office.plan.vehicles.length > 0;
  return (
    <WaitingPane<Seat>
      title="Without a car"
      chips={
        allRide ? (
          <StatusChip tone="green" icon="checkmark" label="All who fly have a ride" />
        ) : (
          needing.length > 0 && <StatusChip tone="amber" label={String(needing.length)} />
        )
      }
      hint="The travel party appears here. Drag someone here to free their seat."
      waiting={waiting.map((userId) => ({ userId, vehicleId: null }))}
      desk={desk}
      describe={({ userId }) => {
        const travel = travelOf(userId);
        const { arrives, leaves, hotel } = travelWords(travel, office.plan);
        const transfer = travel.arrival?.hasTransfer ? 'Has a transfer' : '';
        const isHeld = held?.vehicleId === null && held.userId === userId;
        return { detail: arrives, more: dotted(transfer, leaves, hotel), brief: transfer || arrives, isHeld };
      }}
      onDrop={held?.vehicleId ? () => void desk.move(held, null) : undefined}
    />
  );
}

export function HeldSeat({ seat, desk }: { seat: Seat; desk: CarsDesk }): ReactElement {
  const { office, travelOf } = desk;
  const { userId, vehicleId } = seat;
  const vehicle = office.plan.vehicles.find(({ id }) => id === vehicleId);
  const drives = vehicle?.driverIds.includes(userId);
  return (
    <InHand
      name={office.nameOf(userId)}
      detail={travelWords(travelOf(userId), office.plan).arrives}
      prompt="Choose a car, or someone to swap with."
      onPutDown={() => desk.hold(null)}
    >
      {vehicle && (
        <Chip
          icon="key"
          label={drives ? 'Make a rider' : 'Make a driver'}
          onPress={() => desk.seat(userId, vehicle, !drives)}
        />
      )}
      {vehicle && <Chip label="Take out" onPress={() => desk.move(seat, null)} />}
    </InHand>
  );
}
