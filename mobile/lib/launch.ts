// What must happen as the bundle loads. Every other module runs only when it is first used.
import { homeScreen } from '@/lib/homeScreen/homeScreen';
import { defineBackgroundTasks } from '@/lib/notifications/backgroundTasks';
import { notifier } from '@/lib/notifications/notifier';
import { runtime } from './runtime';

export function launch(): void {
  // The device reads while the screens' code is being run.
  void runtime.session.restore();
  // Reading `notifier` sets its handlers, which a tap that starts the app needs at once.
  runtime.session.onWipe(notifier.wipe);
  defineBackgroundTasks(runtime);
  homeScreen.watchForOffer();
}
