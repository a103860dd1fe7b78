import { roomNumberKind } from './queueKinds';

test.each([
  [{}, null],
  [{ replaces: '101' }, '101'],
])('a number queued with %j replaces %s', async (seen, replaces) => {
  const put = jest.fn();
  const payload = { weekendId: 'w', roomId: 'r', roomNumber: '102', ...seen };
  await roomNumberKind.send({ id: 'q', payload }, { api: { put } });
  expect(put).toHaveBeenCalledWith(expect.any(String), { roomNumber: '102', replaces, clientId: 'q' });
});
