import type { Device } from '@crew-travel/contract/notifications/subscriptions';
import { selectOwnScope } from '@/store/selectors';
import { endpoints } from '@/lib/api/endpoints';
import type { Runtime } from '@/lib/createRuntime';
import type { Notifier } from './notifier.types';
import { isChatOnScreen, isForThisAccount, openTarget } from './openTarget';

const ignore = (): undefined => undefined;

/** Keeps this phone's token registered, shows pushes that arrive in the foreground, and follows taps. */
export function listenForPushes(app: Runtime, notifier: Notifier): () => void {
  const { store } = app;
  const api = app.api(selectOwnScope(store.getState()));
  let registered = '';

  async function register(device: Device | undefined): Promise<void> {
    const { session, connection } = store.getState();
    // The server forgets a token with its session, and a restored backup may not have it.
    const mark = `${session.token} ${connection.epoch} ${JSON.stringify(device)}`;
    if (!device || !session.token || mark === registered) return;
    registered = mark;
    await api.post(endpoints.alerts.devices, device).catch(() => (registered = ''));
  }

  const registerThisPhone = (): void => void notifier.device().then(register).catch(ignore);
  registerThisPhone();

  const stops = [
    // Each new session and each return to coverage ends in a connected socket.
    app.realtime.on('connect', registerThisPhone),
    notifier.listen({
      onToken: (device) => void register(device),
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
