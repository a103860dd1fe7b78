import { act, renderHook } from '@testing-library/react-native';
import { useThreadJumps } from './useThreadJumps';

const chat = { view: { thread: { entries: [{ seq: 1 }], cursor: 50 } } };

test('a jump keeps its target when the fading of the last one comes due before it is drawn', async () => {
  jest.useFakeTimers();
  const { result } = renderHook(() => useThreadJumps(chat));
  await act(async () => result.current.jumpTo(10));
  await act(async () => {
    result.current.jumpTo(20);
    jest.advanceTimersByTime(2500);
  });
  expect(result.current).toMatchObject({ markedSeq: 20, jumps: 2 });
  act(() => jest.advanceTimersByTime(2500));
  expect(result.current.markedSeq).toBeUndefined();
});
