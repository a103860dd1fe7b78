import type { Finding } from '@crew-travel/contract/checks/finding';
import { vehicleFindings } from '@crew-travel/contract/checks/vehicleFindings';
import type { Plan, PlanVehicle } from '@crew-travel/contract/plan/plan';
import { keepingPeople } from '@crew-travel/contract/plan/planRecords';
import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { groundTravel, needsCar, type TravelOf } from '@crew-travel/contract/vehicles/groundTravel';
import { planWithSeatsMoved, withSeatFor, type Seat } from '@crew-travel/contract/vehicles/vehicleMoves';
import { useMemo } from 'react';
import { useHand, type Hand } from '@/hooks/board/useHand';
import { usePlanJourneys } from '@/hooks/board/usePlanJourneys';
import type { OfficeView } from '@/lib/office/officeView';

interface CarsPanel {
  kind: 'add' | 'fill' | 'edit' | 'chooseRider' | 'chooseDriver';
  vehicleId?: string;
}

/** The cars' board, and every edit that is made on it. */
export interface CarsEditor extends Hand<Seat, CarsPanel> {
  travelOf: TravelOf;
  findings: Finding[];
  /** Those of the party who are in no car: first the `needing`, in the order in which they land. */
  waiting: string[];
  needing: string[];
  move(seat: Seat, vehicleId: string | null): Promise<boolean>;
  swap(a: Seat, b: Seat): Promise<boolean>;
  seat(userId: string, vehicle: PlanVehicle, drives: boolean): Promise<boolean>;
}

export function useCarsEditor(office: OfficeView): CarsEditor {
  const { plan, people, partyIds, nameOf, departed } = office;
  const party = usePlanJourneys(office);
  const travelOf = useMemo(() => groundTravel(plan, party), [plan, party]);
  const findingsIn = (some: Plan): Finding[] => vehicleFindings(some, { nameOf, travelOf, departed });
  const vehicleOf = (id: string | null | undefined, within = plan) =>
    within.vehicles.find((one) => one.id === id);

  const seated = new Set(plan.vehicles.flatMap(aboard));
  const unseated = people.flatMap(({ id }) =>
    partyIds.has(id) && !seated.has(id) && !departed.has(id) ? id : [],
  );
  const landsAt = (userId: string): number => travelOf(userId).arrival?.atMs ?? 0;
  const needing = unseated.filter((id) => needsCar(travelOf(id))).sort((a, b) => landsAt(a) - landsAt(b));

  /** The faults that an edit brings or makes worse. A car that has no driver yet is only being filled. */
  function concernsAbout(before: Plan, after: Plan): string[] {
    const known = findingsIn(before);
    const isNew = ({ kind, vehicleIds = [], userIds }: Finding): boolean =>
      kind === 'noDriver'
        ? Boolean(vehicleOf(vehicleIds[0], before)?.driverIds.length)
        : !known.some(
            (old) =>
              old.kind === kind &&
              old.vehicleIds?.[0] === vehicleIds[0] &&
              userIds.every((id) => old.userIds.includes(id)),
          );
    return findingsIn(after)
      .filter(isNew)
      .map(({ message }) => message);
  }
  const isStillThere = ({ userId, vehicleId }: Seat): boolean => {
    const vehicle = vehicleOf(vehicleId);
    return (vehicle ? aboard(vehicle) : vehicleId ? [] : unseated).includes(userId);
  };
  const { putDown, ...hand } = useHand<Seat, CarsPanel>(office, isStillThere, concernsAbout);
  const nameOfCar = (vehicleId: string | null): string => vehicleOf(vehicleId)?.name ?? 'the waiting list';

  return {
    ...hand,
    travelOf,
    findings: findingsIn(plan),
    waiting: [...new Set([...needing, ...unseated])],
    needing,
    move: (seat, vehicleId) =>
      putDown(
        vehicleId
          ? `Put someone in ${nameOfCar(vehicleId)}`
          : `Took someone out of ${nameOfCar(seat.vehicleId)}`,
        planWithSeatsMoved(plan, [[seat, vehicleId]]),
      ),
    swap: (a, b) =>
      putDown(
        `Swapped someone into ${nameOfCar(b.vehicleId)}`,
        planWithSeatsMoved(plan, [
          [a, b.vehicleId],
          [b, a.vehicleId],
        ]),
      ),
    seat(userId, vehicle, drives) {
      const stays = (id: string): boolean => id !== userId || aboard(vehicle).includes(userId);
      const vehicles = plan.vehicles.map((one) =>
        one.id === vehicle.id ? withSeatFor(one, userId, drives) : keepingPeople(one, stays),
      );
      return putDown(`Gave ${vehicle.name} a ${drives ? 'driver' : 'rider'}`, { ...plan, vehicles });
    },
  };
}
