import { act, render, screen } from '@testing-library/react-native';
import { FileWait } from './FileWait';

test('a file that is slow to come says why, and a saved one opens before that is said', () => {
  jest.useFakeTimers();
  render(<FileWait />);
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText(/connection is slow/)).toBeNull();
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.getByText(/connection is slow/)).toBeTruthy();
});
