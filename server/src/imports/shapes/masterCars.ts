import { groupedBy } from '@crew-travel/contract/checks/finding';
import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { PlanVehicle } from '@crew-travel/contract/plan/plan';
import { keepingPeople, VEHICLE_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { withSeatFor } from '@crew-travel/contract/vehicles/vehicleMoves';
import { bareWord } from '../importer/columns';
import type { Learnt } from '../importer/memory';
import { printOf, sheetWins } from '../importer/merge';
import type { ImportContext, Merged } from '../importer/planImport';
import { previewRow } from '../importer/preview';
import type { Place } from '../importer/questions';
import { itemWording } from '../items/itemWords';
import { readCarCell, type SaidSeat } from './carCell';
import type { PlanColumn } from './layout';
import type { Traveller } from './masterRows';

type Context = ImportContext<PlanColumn>;

const seatsInWords = (seats: { name: string; drives: boolean }[]): string =>
  seats
    .map(({ name, drives }) => (drives ? `${name} (driver)` : name))
    .sort()
    .join(' and ');

/** By its name in the sheet, each vehicle that the sheet means, with its seats settled. One renamed in the app is still it. */
function vehiclesNamed(
  said: SaidSeat[],
  { plan, memory, questions, newId }: Context,
  learnt: Learnt,
): Map<string, PlanVehicle> {
  const named = groupedBy(said, ({ name }) => bareWord(name)).map((mentions) => {
    const [name = ''] = mentions.map((one) => one.name).sort();
    const [word, memoryKey] = [bareWord(name), `car ${printOf(bareWord(name))}`];
    const base = memory.get(memoryKey);
    const known =
      plan.vehicles.find((one) => bareWord(one.name) === word) ??
      plan.vehicles.find(({ id }) => id === base?.$id);
    const [{ seats, place }] = mentions.sort((a, b) => b.seats - a.seats);
    const vehicle = known ?? {
      ...VEHICLE_DEFAULTS,
      id: newId('vehicle', word),
      name,
      ...(seats > 0 && { seats }),
    };
    const [app, sheet] = [String(vehicle.seats), String(seats || vehicle.seats)];
    const difference = {
      key: `seats of ${word}`,
      place,
      subject: `${vehicle.name}: Seats`,
      inApp: app,
      inSheet: sheet,
    };
    const isResized = sheetWins({ base: base?.seats, app, sheet }, questions, () => difference);
    learnt.set(memoryKey, {
      ...base,
      $id: vehicle.id,
      ...((seats > 0 || !known) && { seats: printOf(sheet) }),
    });
    return [word, isResized ? { ...vehicle, seats } : vehicle] as const;
  });
  return new Map(named);
}

/** Seats each person as their Car cell says. Nobody leaves a car, or its wheel, unless that is ticked. */
export function mergeCars(travellers: Traveller[], context: Context): Merged {
  const { plan, team, memory, questions, losses } = context;
  const { nameOf } = itemWording(team);
  const learnt: Learnt = new Map();
  const cells = travellers.flatMap(({ row, naming }) => {
    const place = row.place('car');
    const seats = readCarCell(place, plan.vehicles, questions);
    return seats ? naming.ids.map((userId) => ({ userId, place, seats })) : [];
  });
  const named = vehiclesNamed(
    cells.flatMap(({ seats }) => seats),
    context,
    learnt,
  );
  const before = new Map(plan.vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const vehicles = new Map(before);
  for (const vehicle of named.values()) if (before.has(vehicle.id)) vehicles.set(vehicle.id, vehicle);

  function mergeSeats(userId: string, place: Place, said: SaidSeat[]): ImportRow[] {
    const wanted = groupedBy(said, ({ name }) => bareWord(name)).flatMap((mentions) => {
      const vehicle = named.get(bareWord(mentions[0].name));
      return vehicle ? { vehicle, name: vehicle.name, drives: mentions.some(({ drives }) => drives) } : [];
    });
    const held = plan.vehicles.filter((vehicle) => aboard(vehicle).includes(userId));
    const inApp = seatsInWords(
      held.map(({ name, driverIds }) => ({ name, drives: driverIds.includes(userId) })),
    );
    const [who, inSheet] = [nameOf(userId), seatsInWords(wanted)];
    const [base, sheet] = [memory.get(`seat ${userId}`)?.car, bareWord(seatsInWords(said))];
    if (!inSheet && !base) return [];

    function isAgreed(): boolean {
      const difference = { key: `car of ${userId}`, place, subject: `${who}: Car`, inApp, inSheet };
      if (base === printOf(sheet)) return sheetWins({ base, app: inApp, sheet }, questions, () => difference);
      const message = inSheet ? `Put ${who} in ${inSheet}` : `Take ${who} out of their car`;
      return (
        (!inApp && !base) ||
        losses.offer(`car ${userId} ${sheet}`, { message, detail: `Now in ${inApp || 'no car'}` })
      );
    }
    const moves = inApp !== inSheet && isAgreed();
    if (moves || inApp === inSheet) learnt.set(`seat ${userId}`, { car: printOf(sheet) });
    if (moves) {
      for (const own of held)
        vehicles.set(
          own.id,
          keepingPeople(vehicles.get(own.id) ?? own, (id) => id !== userId),
        );
      for (const { vehicle, drives } of wanted)
        vehicles.set(vehicle.id, withSeatFor(vehicles.get(vehicle.id) ?? vehicle, userId, drives));
    }
    const changes = [
      { field: 'Car', from: inApp, to: moves && inApp ? inSheet : inApp },
      ...wanted.map(({ vehicle: { id, seats } }) => ({
        field: 'Seats',
        from: String(before.get(id)?.seats ?? seats),
        to: String(seats),
      })),
    ].filter(({ from, to }) => from !== to);
    const outcome = moves && !inApp ? 'new' : changes.length > 0 ? 'changed' : 'unchanged';
    return [
      previewRow(outcome, {
        row: place.row,
        title: who,
        detail: (moves ? inSheet : inApp) || 'In no car',
        changes,
      }),
    ];
  }

  const rows = groupedBy(cells, ({ userId }) => userId).flatMap((own) =>
    mergeSeats(
      own[0].userId,
      own[0].place,
      own.flatMap(({ seats }) => seats),
    ),
  );
  return { plan: { ...plan, vehicles: [...vehicles.values()] }, rows, learnt };
}
