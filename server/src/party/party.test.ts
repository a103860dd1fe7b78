import { HINT_EVENT } from '@crew-travel/contract/common/hints';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ApiClient } from '../../testing/apiClient';
import { startTestServer } from '../../testing/testServer';
import { freshEmail, newItem, newMember, newOffice, newWeekend, TEST_PASSWORD } from '../../testing/testTeam';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

test('a number reaches the party only while its owner shares it', async () => {
  const office = await newOffice(server);
  const ada = await newMember(office, 'Ada', { phone: '+44 7700 900101', groups: ['Mechanics'] });
  const ben = await newMember(office, 'Ben');
  const cy = await office.post('/invites', { email: freshEmail(), displayName: 'Cy', role: 'crew' });
  const { id } = await newWeekend(office);
  await newItem(office, id, { assigneeIds: [ada.id, ben.id] });
  let hints = 0;
  (await ben.connect()).on(HINT_EVENT, ({ topic }) => (hints += Number(topic === 'party')));
  async function numbersAfter(change: () => Promise<unknown>) {
    const before = hints;
    await change();
    await vi.waitFor(() => expect(hints).toBeGreaterThan(before), 10_000);
    return (await ben.get(`/weekends/${id}/party`)).map(({ phone }) => phone);
  }
  const share = (sharedPhone: string) => () => ada.put('/me/shared-phone', { sharedPhone });

  expect(await ben.get(`/weekends/${id}/party`)).toEqual([
    { id: ada.id, displayName: 'Ada', groups: ['Mechanics'], phone: '' },
    { id: ben.id, displayName: 'Ben', groups: [], phone: '' },
  ]);
  expect(await numbersAfter(share('+44 7700 900999'))).toEqual(['+44 7700 900999', '']);
  expect(await numbersAfter(share(''))).toEqual(['', '']);
  expect(await ada.get('/me/shared-phone')).toEqual({ sharedPhone: '', officePhone: '+44 7700 900101' });

  expect(await numbersAfter(() => newItem(office, id, { assigneeIds: [cy.userId] }))).toEqual(['', '', '']);
  const joining = { token: cy.token, password: TEST_PASSWORD, sharedPhone: '+44 7700 900103' };
  const join = () => new ApiClient(server.url).post('/auth/accept-invite', joining);
  expect(await numbersAfter(join)).toEqual(['', '', '+44 7700 900103']);
  expect(await numbersAfter(() => office.post(`/people/${cy.userId}/deactivate`))).toEqual(['', '']);
});
