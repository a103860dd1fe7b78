import * as polling from 'expo-background-task';
import * as expoPush from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import type { Runtime } from '@/lib/createRuntime';
import { notifier } from './notifier';
import { dropToken } from './pushToken';
import { refreshPlans } from './refreshPlans';

const ON_PUSH = 'refresh on a push';
const ON_TIMER = 'refresh now and then';
/** The least that either system allows. */
const POLL_MINUTES = 15;

/** Tells whether all was done. */
async function work(app: Runtime): Promise<boolean> {
  if (app.store.getState().session.phase !== 'ready') await app.session.restore();
  const { phase, account, token } = app.store.getState().session;
  if (phase !== 'ready') return false;
  if (!account) {
    // After a sign-out with no connection, the server still pushes to this phone.
    await expoPush.dismissAllNotificationsAsync();
    if (!(await dropToken())) return false;
    await polling.unregisterTaskAsync(ON_TIMER);
  } else if (AppState.currentState !== 'active')
    await (token ? refreshPlans(app, notifier) : app.session.refreshAccount());
  return true;
}

/** Call it as the bundle loads: the system starts a task with no screen. */
export function defineBackgroundTasks(app: Runtime): void {
  const succeeds = (): Promise<boolean> => work(app).catch(() => false);
  defineTask(
    ON_PUSH,
    async () => expoPush.BackgroundNotificationTaskResult[(await succeeds()) ? 'NewData' : 'Failed'],
  );
  defineTask(ON_TIMER, async () => polling.BackgroundTaskResult[(await succeeds()) ? 'Success' : 'Failed']);
}

/** The system remembers them until they are unregistered. Where it allows neither, the app works as it would without. */
export function registerBackgroundTasks(): void {
  void Promise.allSettled([
    expoPush.registerTaskAsync(ON_PUSH),
    polling.registerTaskAsync(ON_TIMER, { minimumInterval: POLL_MINUTES }),
  ]);
}
