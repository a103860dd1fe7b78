import { fireEvent, screen } from '@testing-library/react-native';
import { threads } from '@/lib/chat/threads';
import { runtime } from '@/lib/runtime';
import { PASSWORD, type RealServer } from './realServer';

// For tests that render the whole app.

// Code that loads on demand is compiled inside the wait, which with an empty Jest cache takes many seconds.
export const SOON = { timeout: 120_000 };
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

/** Stops the server, and the timers of chat and the cache, which would keep Jest waiting. */
export async function shutDown(server: RealServer): Promise<void> {
  threads.stop();
  await server.stop();
  runtime.reads.client.clear();
}
