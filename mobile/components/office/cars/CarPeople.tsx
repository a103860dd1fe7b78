import type { Seat } from '@crew-travel/contract/vehicles/vehicleMoves';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { Chip, StatusChip } from '@/components/core';
import { InHand } from '@/components/office/placing/InHand';
import { WaitingPane } from '@/components/office/placing/WaitingPane';
import type { CarsEditor } from '@/hooks/cars/useCarsEditor';
import { travelWords } from '@/lib/cars/travelWords';

export function WithoutACar({ editor }: { editor: CarsEditor }): ReactElement {
  const { waiting, needing, held, office, travelOf } = editor;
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
      editor={editor}
      describe={({ userId }) => {
        const travel = travelOf(userId);
        const { arrives, leaves, hotel } = travelWords(travel, office.plan);
        const transfer = travel.arrival?.hasTransfer ? 'Has a transfer' : '';
        const isHeld = held?.vehicleId === null && held.userId === userId;
        return { detail: arrives, more: dotted(transfer, leaves, hotel), brief: transfer || arrives, isHeld };
      }}
      onDrop={held?.vehicleId ? () => void editor.move(held, null) : undefined}
    />
  );
}

export function HeldSeat({ seat, editor }: { seat: Seat; editor: CarsEditor }): ReactElement {
  const { office, travelOf } = editor;
  const { userId, vehicleId } = seat;
  const vehicle = office.plan.vehicles.find(({ id }) => id === vehicleId);
  const drives = vehicle?.driverIds.includes(userId);
  return (
    <InHand
      name={office.nameOf(userId)}
      detail={travelWords(travelOf(userId), office.plan).arrives}
      prompt="Choose a car, or someone to swap with."
      onPutDown={() => editor.hold(null)}
    >
      {vehicle && (
        <Chip
          icon="key"
          label={drives ? 'Make a rider' : 'Make a driver'}
          onPress={() => editor.seat(userId, vehicle, !drives)}
        />
      )}
      {vehicle && <Chip label="Take out" onPress={() => editor.move(seat, null)} />}
    </InHand>
  );
}
