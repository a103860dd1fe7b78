import { readMoment } from '@crew-travel/contract/plan/moments';
import { applyOperations, operationsBetween, planOf } from '@crew-travel/contract/plan/planOperations';
import { ITEM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { conflictQuestion } from './conflictQuestion';
import { readSwap } from './swapReading';

const start = readMoment('2027-07-02T08:00', { zone: 'Europe/London', zoneSource: 'weekend' }, '');
const items = [...'ABCDEF'].map((id) => ({
  ...ITEM_DEFAULTS,
  id,
  type: 'callTime',
  title: id,
  start,
  assigneeIds: ['ana'],
}));
const plan = planOf({ id: 'weekend', timezone: start.zone }, (kind) => (kind === 'item' ? items : []));
const notesBy = (who: string) =>
  operationsBetween(plan, {
    ...plan,
    items: plan.items.map((item) => ({ ...item, note: `${who} ${item.id}` })),
  });

test('a conflict lists both sides of every record', () => {
  const { conflicts } = applyOperations(plan, [...notesBy('their'), ...notesBy('my')]);
  expect(conflictQuestion(conflicts, String).message?.match(/now (their|my) [A-F]/g)).toHaveLength(12);
});

test('swapping someone with nothing left says so', () => {
  const swap = { leaverId: 'ana', substituteId: 'ben', span: 'since', date: '2027-07-02' } as const;
  expect(readSwap(plan, { ...swap, clock: '07:00' }).outcome?.operations).toHaveLength(6);
  expect(readSwap(plan, { ...swap, clock: '09:00' })).toEqual({
    errors: { leaverId: expect.stringContaining('nothing to hand over') },
  });
});
