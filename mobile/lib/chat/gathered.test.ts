import { gathered } from './gathered';

test('a burst runs after the longest wait and soon after its last call, and one call alone runs soon', () => {
  jest.useFakeTimers();
  const ranAt: number[] = [];
  const start = Date.now();
  const { call } = gathered(() => ranAt.push(Date.now() - start), { quietMs: 25, longestWaitMs: 200 });
  for (let calls = 0; calls < 30; calls++) {
    call();
    jest.advanceTimersByTime(10);
  }
  jest.advanceTimersByTime(700);
  expect(jest.getTimerCount()).toBe(0);
  call();
  jest.advanceTimersByTime(700);
  expect(ranAt).toEqual([200, 325, 1025]);
});
