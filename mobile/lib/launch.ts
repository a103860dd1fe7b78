// What must happen as the bundle loads. Every other module runs only when it is first used.
import { notifier } from '@/lib/notifications/notifier';
import { runtime } from './runtime';
import { hourText } from './time/formats';

export function launch(): void {
  // The device reads while the screens' code is being run.
  void runtime.session.restore();
  // The first time that is formatted loads the locale tables, which is slow. That too fits in the wait.
  setTimeout(() => hourText('00:00'));
  // Reading `notifier` sets its handlers, which a tap that starts the app needs at once.
  runtime.session.onWipe(notifier.wipe);
}
