import type { Paper, PaperRequest } from '@crew-travel/contract/paperwork/papers';
import { rejectedFor } from './outstanding';

const request = { type: 'visa', rejectReason: 'Blurred' } as PaperRequest;
const visa = (id: string, country: string, rejectReason = 'Blurred') =>
  ({ id, type: 'visa', country, rejectReason }) as Paper;

test('a reopened request starts from the latest try at its paper', () => {
  const papers = [visa('other', 'China', 'Expired'), visa('second', 'USA'), visa('first', 'USA')];
  expect(rejectedFor(request, papers)?.id).toBe('second');
});

test('it starts empty when two different papers were rejected in the same words', () => {
  expect(rejectedFor(request, [visa('china', 'China'), visa('usa', 'USA')])).toBeUndefined();
});
