import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { ApiError, offlineError } from '@/lib/api/errors';
import { refuseFields } from '@/lib/forms/faults';
import { useCheckedForm } from './useCheckedForm';

const schema = z
  .object({ name: z.string().trim().min(1, 'Enter a name.'), from: z.number(), to: z.number() })
  .refine(({ from, to }) => from < to, { path: ['to'], message: 'Too early.' });

function open(values = {}) {
  const { result } = renderHook(() =>
    useCheckedForm({ name: 'Van ', from: 1, to: 2, guests: [{ nights: 1 }], ...values }),
  );
  const change = (part: object) => act(() => result.current.change(part));
  const submit = (save: (checked: unknown) => unknown) => act(() => result.current.submit(schema, save));
  return { result, change, submit };
}

test('a form is unsaved only while it differs from how it opened', () => {
  const { result, change } = open();
  change({ guests: [] });
  expect(result.current).toMatchObject({ dirty: true, values: { guests: [] } });
  change({ guests: [{ nights: 1 }] });
  expect(result.current.dirty).toBe(false);
  change({ name: 'Bus' });
  act(() => result.current.reset({ ...result.current.values, to: 5 }));
  expect(result.current).toMatchObject({ dirty: false, values: { name: 'Bus', to: 5 } });
});

test('an error stays beside its field until it is put right, there or elsewhere', async () => {
  const { result, change, submit } = open({ name: '', from: 3 });
  const save = jest.fn();
  await submit(save);
  expect(result.current.errors).toEqual({ name: 'Enter a name.', to: 'Too early.' });
  change({ from: 0 });
  expect(result.current.errors).toEqual({ name: 'Enter a name.' });
  act(() => result.current.text('name').onChangeText(' Bus'));
  expect(result.current.errors).toEqual({});
  await submit(save);
  expect(save.mock.calls).toEqual([[{ name: 'Bus', from: 0, to: 2 }]]);
});

test('an error within a list is found by its path', async () => {
  const { result } = open();
  await act(() => result.current.submit(() => refuseFields({ 'guests.0.nights': 'Too few.' }), jest.fn()));
  expect(result.current.errors['guests.0.nights']).toBe('Too few.');
});

test('a failed save is shown, loses nothing, and is retried as the same attempt', async () => {
  const { result, change, submit } = open();
  change({ name: 'Bus' });
  const { attemptId } = result.current;
  await submit(() => Promise.reject(offlineError()));
  expect(result.current).toMatchObject({
    attemptId,
    problem: offlineError().message,
    dirty: true,
    busy: false,
  });
  await submit(() => Promise.reject(new ApiError(409, 'taken', 'No.', { name: 'Taken.' })));
  expect(result.current).toMatchObject({ attemptId, problem: undefined, values: { name: 'Bus' } });
  change({ to: 9 });
  expect(result.current.errors).toEqual({ name: 'Taken.' });
  expect(result.current.attemptId).not.toBe(attemptId);
});

test('one submit runs at a time, and says whether it saved', async () => {
  const { result } = open();
  const save = jest.fn();
  await act(async () => {
    const { submit } = result.current;
    expect(await Promise.all([submit(schema, save), submit(schema, save)])).toEqual([true, false]);
    expect(await submit(schema, () => false)).toBe(false);
  });
  expect(save).toHaveBeenCalledTimes(1);
});
