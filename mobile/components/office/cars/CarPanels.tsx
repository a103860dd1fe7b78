import type { PlanVehicle } from '@crew-travel/contract/plan/plan';
import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { suitsVehicle } from '@crew-travel/contract/vehicles/fillVehicles';
import type { ReactElement } from 'react';
import { PeoplePicker } from '@/components/office/fields/PeoplePicker';
import type { CarsDesk } from '@/hooks/cars/useCarsDesk';
import { travelWords } from '@/lib/cars/travelWords';
import { CarDrawer } from './CarDrawer';
import { FillCarsDrawer } from './FillCarsDrawer';

/** Anyone in the team: first those aboard, for a driver, then those who wait and whose flights fit. */
function SeatPicker({
  vehicle,
  drives,
  desk,
}: {
  vehicle: PlanVehicle;
  drives: boolean;
  desk: CarsDesk;
}): ReactElement {
  const { office, waiting, travelOf } = desk;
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
      busy={desk.busy}
      detailOf={({ id }) =>
        carOf.has(id) ? `In ${carOf.get(id)?.name}` : travelWords(travelOf(id), office.plan).arrives
      }
      onDone={async ([userId]) => userId && (await desk.seat(userId, vehicle, drives)) && desk.open(null)}
      onClose={() => desk.open(null)}
    />
  );
}

export function CarPanels({ desk }: { desk: CarsDesk }): ReactElement | null {
  const { panel, office } = desk;
  if (panel?.kind === 'fill') return <FillCarsDrawer desk={desk} />;
  if (panel?.kind === 'add') return <CarDrawer desk={desk} />;
  const vehicle = office.plan.vehicles.find(({ id }) => id === panel?.vehicleId);
  if (!panel || !vehicle) return null;
  if (panel.kind === 'edit') return <CarDrawer vehicle={vehicle} desk={desk} />;
  return <SeatPicker vehicle={vehicle} drives={panel.kind === 'chooseDriver'} desk={desk} />;
}
