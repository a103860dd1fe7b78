import { FieldError } from '@crew-travel/contract/common/fieldError';
import { expect, test } from 'vitest';
import { Refusal } from '../refusal';
import { workerTask } from './pool';

const choresIn = (lane) => workerTask('../testing/chores', { threads: 1, waiting: 1, heapMb: 48, ...lane });
const chore = choresIn({ seconds: 25 });

test('data, buffers and refusals come back as they left', async () => {
  const value = { bytes: Buffer.from('pass'), seats: new Map([['Ilka', '31A']]) };
  expect(await chore('echo', value)).toStrictEqual(value);
  const refusal = await chore('refuse').catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal).toMatchObject({ status: 415, details: { fields: { file: 'No.' } } });
  await expect(chore('misread')).rejects.toBeInstanceOf(FieldError);
  await expect(chore('fail')).rejects.toThrow('A slip.');
});

test('long lists arrive whole and in order, also one that is named twice', async () => {
  const items = Array.from({ length: 2300 }, (_, id) => ({ id, pass: Buffer.from(`${id}`) }));
  const plan = { name: 'Suzuka', items };
  const value = { plan, live: plan, around: [plan], byId: new Map(items.map((item) => [item.id, item])) };
  expect(await chore('echo', value)).toStrictEqual(value);
  expect(await chore('echo', items)).toStrictEqual(items);
  expect(plan.items).toHaveLength(2300);
});

test('a function among the arguments runs on the main thread, and its failure is the task’s', async () => {
  expect(await chore('Ilka', async (name) => new Set([name]))).toEqual(new Set(['Ilka']));
  const lost = new Error('Connection terminated');
  await expect(chore('Ilka', () => Promise.reject(lost))).rejects.toBe(lost);
});

test('a task that fills its memory is refused, and the next one runs', async () => {
  const [greedy, next] = await Promise.allSettled([chore('hoard'), chore('echo', 1)]);
  expect(greedy.reason).toMatchObject({ status: 413, message: expect.stringContaining('memory') });
  expect(next.value).toBe(1);
});

test('an endless task is stopped at no cost to the next, and a full queue refuses', async () => {
  const brief = choresIn({ seconds: 1.5 });
  await brief('echo');
  const [endless, next, extra] = await Promise.allSettled([
    brief('hang'),
    brief('echo', 1),
    brief('echo', 2),
  ]);
  expect(endless.reason).toMatchObject({ status: 413, message: expect.stringContaining('1.5 seconds') });
  expect(next.value).toBe(1);
  expect(extra.reason).toMatchObject({ status: 503, code: 'busy' });
});
