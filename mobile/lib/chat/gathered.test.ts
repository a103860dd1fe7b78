import { gathered } from './gathered';

test('one call runs at once, and a burst runs after the longest wait and soon after its last call', () => {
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
  expect(ranAt).toEqual([0, 200, 325, 1000]);
});
