import { throttled } from './throttled';

test('one call runs at once, a burst runs once a pause, and its last call is not lost', () => {
  jest.useFakeTimers();
  const ranAt: number[] = [];
  const start = Date.now();
  const { call } = throttled(() => ranAt.push(Date.now() - start), 80);
  for (let calls = 0; calls < 10; calls++) {
    call();
    jest.advanceTimersByTime(10);
  }
  jest.advanceTimersByTime(900);
  call();
  // The pause starts a turn after the work, and inside a timer the fake clock counts that turn as 1 ms.
  expect(ranAt).toEqual([0, 80, 161, 1000]);
});
