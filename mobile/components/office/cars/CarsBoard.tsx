import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { freeSeats } from '@crew-travel/contract/vehicles/fillVehicles';
import type { ReactElement } from 'react';
import { ToolButton } from '@/components/core';
import { PlacingFrame } from '@/components/office/placing/PlacingFrame';
import { useCarsEditor } from '@/hooks/cars/useCarsEditor';
import type { OfficeView } from '@/lib/office/officeView';
import { CarGrid } from './CarGrid';
import { CarPanels } from './CarPanels';
import { HeldSeat, WithoutACar } from './CarPeople';

export function CarsBoard({ office }: { office: OfficeView }): ReactElement {
  const editor = useCarsEditor(office);
  const { held, dragging, open, needing, search, setSearch } = editor;
  const { weekend, vehicles } = office.plan;
  const driverless = vehicles.filter(({ driverIds }) => driverIds.length === 0).length;
  const add = (): void => open({ kind: 'add' });

  return (
    <PlacingFrame
      weekendId={weekend.id}
      title="Cars"
      onFill={vehicles.length > 0 ? () => open({ kind: 'fill' }) : undefined}
      figures={[
        { label: 'Cars', value: vehicles.length },
        { label: 'People seated', value: new Set(vehicles.flatMap(aboard)).size },
        { label: 'Free seats', value: vehicles.reduce((sum, vehicle) => sum + freeSeats(vehicle), 0) },
        { label: 'Without a ride', value: needing.length, attention: needing.length > 0 },
        { label: 'No driver yet', value: driverless, attention: driverless > 0 },
      ]}
      search={{ label: 'Person or car', value: search, onChangeText: setSearch }}
      tools={<ToolButton icon="add" label="Add cars" onPress={add} />}
      waiting={<WithoutACar editor={editor} />}
      inHand={held && !dragging && <HeldSeat seat={held} editor={editor} />}
      panels={<CarPanels editor={editor} />}
      empty={{
        icon: 'car',
        title: 'No cars yet',
        message: 'Add the hire cars and vans. Fill then seats those who fly together and share a hotel.',
        action: { label: 'Add the first cars', onPress: add },
      }}
    >
      {vehicles.length > 0 && <CarGrid editor={editor} />}
    </PlacingFrame>
  );
}
