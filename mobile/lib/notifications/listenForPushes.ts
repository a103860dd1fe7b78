import type { Device, PushSettings } from '@crew-travel/contract/notifications/subscriptions';
import { Platform } from 'react-native';
import { watch } from '@/store';
import { selectOwnScope } from '@/store/selectors';
import { pushSettled } from '@/store/slices/choicesSlice';
import { isOffline } from '@/lib/api/errors';
import { travelPaths } from '@/lib/api/travelPaths';
import type { Runtime } from '@/lib/createRuntime';
import type { Notifier } from './notifier.types';
import { isChatOnScreen, isForThisAccount, openTarget } from './openTarget';

const ignore = (): undefined => undefined;

/** Keeps this phone's token registered, shows pushes that arrive in the foreground, and follows taps. */
export function listenForPushes(app: Runtime, notifier: Notifier): () => void {
  const { store } = app;
  const api = app.api(selectOwnScope(store.getState()));
  let registered = '';
  let registering: Promise<unknown> = Promise.resolve();
  const serverKey = async (): Promise<string> =>
    (await api.get<PushSettings>(travelPaths.alerts.notifications)).webPushKey;

  async function register(device: Device | undefined): Promise<void> {
    const { session, connection, choices } = store.getState();
    const { reminderLeads } = choices;
    if (!device || !session.token || (device.platform === 'web' && !reminderLeads)) return;
    const body = device.platform === 'web' ? { ...device, reminderLeads } : device;
    // The server forgets a token with its session, and a restored backup may not have it.
    const mark = JSON.stringify([session.token, connection.epoch, body]);
    if (mark === registered) return;
    registered = '';
    await api.post(travelPaths.alerts.devices, body);
    registered = mark;
  }

  /** One at a time, so that an older choice of leads never arrives last. */
  function registerInTurn(device: Device | undefined): Promise<void> {
    const done = registering.then(() => register(device));
    registering = done.catch(ignore);
    return done;
  }

  function registerThisPhone(): void {
    if (!store.getState().session.account) return;
    void notifier
      .device(serverKey)
      .then(registerInTurn)
      .then(
        () => false,
        (error: unknown) => Platform.OS === 'web' && !isOffline(error),
      )
      .then((refused) => store.dispatch(pushSettled({ refused })));
  }
  registerThisPhone();

  const stops = [
    // Each new session and each return to coverage ends in a connected socket.
    app.realtime.on('connect', registerThisPhone),
    // The server sends a browser's reminders, and so needs its leads.
    watch(store, ({ choices }) => Platform.OS === 'web' && choices.reminderLeads, registerThisPhone),
    notifier.listen({
      onToken: (device) => void registerInTurn(device).catch(ignore),
      onAllowed: registerThisPhone,
      onTap(data) {
        app.catchUp();
        openTarget(store, data);
      },
      onPush(message) {
        if (!isForThisAccount(store, message.data) || isChatOnScreen(message.data)) return;
        if (message.data.opens !== 'chat') app.catchUp();
        notifier.show(message).catch(ignore);
      },
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
