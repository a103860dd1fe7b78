import { fireEvent, screen } from '@testing-library/react-native';
import { runtime } from '@/lib/runtime';
import { PASSWORD, type RealServer } from './realServer';

// For tests that render the whole app. Import this before the app, so that its stand-ins are in place.

// The sheet's gestures and animation need a phone.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// Nothing is laid out under Jest, so the list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(60),
  };
});

export const SOON = { timeout: 20_000 };
export const press = async (name: string | RegExp) =>
  void fireEvent.press(await screen.findByRole('button', { name }, SOON));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, SOON), text);

export async function signIn(server: RealServer, email: string): Promise<void> {
  await type('Server', server.url);
  await type('Email', email);
  await type('Password', PASSWORD);
  await press('Sign in');
}

/** Stops the server, and the cache's timers that would keep Jest waiting. */
export async function shutDown(server: RealServer): Promise<void> {
  await server.stop();
  const { client } = runtime.reads;
  for (const mutation of client.getMutationCache().getAll()) mutation.destroy();
  client.clear();
}
