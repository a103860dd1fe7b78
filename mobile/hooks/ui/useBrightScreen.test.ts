import { renderHook, waitFor } from '@testing-library/react-native';
import { useBrightScreen } from './useBrightScreen';

const mockScreen = { level: 0.3, awake: false };
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.level,
  setBrightnessAsync: async (level) => void (mockScreen.level = level),
  restoreSystemBrightnessAsync: async () => void (mockScreen.level = 0.3),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => void (mockScreen.awake = true),
  deactivateKeepAwake: async () => void (mockScreen.awake = false),
}));

test('a pass that is closed and reopened at once is bright and awake, and then leaves the screen as it was', async () => {
  renderHook(useBrightScreen).unmount();
  const pass = renderHook(useBrightScreen);
  await new Promise((settled) => setTimeout(settled));
  expect(mockScreen).toEqual({ level: 1, awake: true });
  pass.unmount();
  await waitFor(() => expect(mockScreen).toEqual({ level: 0.3, awake: false }));
});
