import { renderHook } from '@testing-library/react-native';
import { useDocuments } from '@/hooks/api/useDocuments';
import { useBoardingPass } from './useBoardingPass';

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.mock('@/hooks/session/useScope', () => ({ useScope: jest.fn() }));
jest.mock('@/hooks/api/useDocuments', () => ({ useDocuments: jest.fn() }));

test.each([
  ['is tied to it', { itemId: 'out' }, true],
  ['is tied to another', { itemId: 'home' }, false],
  ['may be for it', { itemId: null, mayBeFor: ['out', 'home'] }, true],
  ['can only be for another', { itemId: null, mayBeFor: ['home'] }, false],
  ['was stored untied by an earlier release', { itemId: null }, true],
])('whether a flight offers a pass that %s', (_, pass, isOffered) => {
  useDocuments.mockReturnValue({ data: [{ id: 'pass', category: 'boardingPass', ...pass }] });
  const { result } = renderHook(() => useBoardingPass('weekend', { id: 'out' }));
  expect(result.current !== null).toBe(isOffered);
});
