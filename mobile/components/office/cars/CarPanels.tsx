import type { PlanVehicle } from '@crew-travel/contract/plan/plan';
import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { suitsVehicle } from '@crew-travel/contract/vehicles/fillVehicles';
import type { ReactElement } from 'react';
import { PeoplePicker } from '@/components/office/fields/PeoplePicker';
import type { CarsEditor } from '@/hooks/cars/useCarsEditor';
import { travelWords } from '@/lib/cars/travelWords';
import { CarDrawer } from './CarDrawer';
import { FillCarsDrawer } from './FillCarsDrawer';

/** Anyone in the team: first those aboard, for a driver, then those who wait and whose flights fit. */
function SeatPicker({
  vehicle,
  drives,
  editor,
}: {
  vehicle: PlanVehicle;
  drives: boolean;
  editor: CarsEditor;
}): ReactElement {
  const { office, waiting, travelOf } = editor;
  const carOf = new Map(office.plan.vehicles.flatMap((one) => aboard(one).map((userId) => [userId, one])));
  const rank = (userId: string): number => {
    if (aboard(vehicle).includes(userId)) return 0;
    return !waiting.includes(userId) ? 3 : suitsVehicle(vehicle, userId, travelOf) ? 1 : 2;
  };
  return (
    <PeoplePicker
      single
      title={`Who ${drives ? 'drives' : 'rides in'} ${vehicle.name}?`}
      people={office.people
        .filter(({ id }) => drives || rank(id) > 0)
        .sort((a, b) => rank(a.id) - rank(b.id))}
      busy={editor.busy}
      detailOf={({ id }) =>
        carOf.has(id) ? `In ${carOf.get(id)?.name}` : travelWords(travelOf(id), office.plan).arrives
      }
      onDone={async ([userId]) => userId && (await editor.seat(userId, vehicle, drives)) && editor.open(null)}
      onClose={() => editor.open(null)}
    />
  );
}

export function CarPanels({ editor }: { editor: CarsEditor }): ReactElement | null {
  const { panel, office } = editor;
  if (panel?.kind === 'fill') return <FillCarsDrawer editor={editor} />;
  if (panel?.kind === 'add') return <CarDrawer editor={editor} />;
  const vehicle = office.plan.vehicles.find(({ id }) => id === panel?.vehicleId);
  if (!panel || !vehicle) return null;
  if (panel.kind === 'edit') return <CarDrawer vehicle={vehicle} editor={editor} />;
  return <SeatPicker vehicle={vehicle} drives={panel.kind === 'chooseDriver'} editor={editor} />;
}
