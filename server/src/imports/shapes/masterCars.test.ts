import { expect, test } from 'vitest';
import { SheetDesk } from '../../../testing/sheetDesk';
import { masterSheet } from './exportMaster';

const PEOPLE = ['Zoë Ferrán', 'Tom Berg', 'Noor Haddad', 'Imre Varga'];
const sheet = (...cars) => [
  'Name,Out date,Out flight,Route,Dep,Ret date,Ret flight,Route,Dep,Hire car',
  ...cars.map(
    (car, index) => `${PEOPLE[index]},1 Jul,BA389,BRU-LHR,09:00,5 Jul,BA398,LHR-BRU,15:10,"${car}"`,
  ),
];
const carsOf = ({ plan }) =>
  plan.vehicles
    .map(({ name, seats, driverIds, riderIds }) => `${name} ${seats}: ${driverIds} | ${riderIds}`)
    .sort();

test.each([
  [['Car 1 (driver)', 'Car 1', 'Van (9 seats)', 'own car']],
  [['Driver - Car 1', 'car1 (passenger)', 'Van 9-seater', 'Coach']],
  [['1 (D)', '1', 'Van, 9 pax', '']],
])('%j makes vehicles, of five seats unless it says otherwise, which export and read back', async (cells) => {
  const [desk, other] = [new SheetDesk(), new SheetDesk()];
  await desk.send(sheet(...cells));
  expect(carsOf(desk)).toEqual(['Car 1 5: Zoë | Tom', 'Van 9:  | Noor']);
  const exported = masterSheet(desk.plan, desk.team).rows.map((row) => row.join('\t'));
  for (const again of [sheet(...cells), exported])
    expect(await desk.send(again)).toMatchObject({ applied: true, operations: [], losses: [] });
  await other.send(exported);
  expect(carsOf(other)).toEqual(carsOf(desk));
});

test('nobody changes cars, or loses one, unless that is ticked', async () => {
  const desk = new SheetDesk();
  await desk.send(sheet('Car 1 (driver)', 'Car 1', 'Car 1'));
  const next = sheet('Car 1 (driver)', 'Car 2', '', 'Car 1');
  const { losses } = await desk.send(next);
  expect(losses.map(({ message }) => message)).toEqual([
    'Put Tom Berg in Car 2',
    'Take Noor Haddad out of their car',
  ]);
  expect(carsOf(desk)).toEqual(['Car 1 5: Zoë | Imre,Noor,Tom']);
  await desk.send(next, { remove: [losses[0].id] });
  expect(carsOf(desk)).toEqual(['Car 1 5: Zoë | Imre,Noor', 'Car 2 5:  | Tom']);
});

test('a car edited or removed in the app outlives the same sheet', async () => {
  const desk = new SheetDesk();
  const rows = sheet('Car 1 (driver, 4 seats)', 'Car 1', 'Van');
  await desk.send(rows);
  const edit = { name: 'Golf', seats: 7, driverIds: ['Tom'], riderIds: [] };
  desk.plan = { ...desk.plan, vehicles: [{ ...desk.plan.vehicles[0], ...edit }] };
  expect(await desk.send(rows)).toMatchObject({ applied: true, operations: [] });
});

test('a cell that names no car is asked about', async () => {
  expect((await new SheetDesk().send(sheet('Yes'))).questions).toMatchObject([{ cell: 'J2', answer: null }]);
});
