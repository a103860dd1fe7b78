import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { notifier } from '@/lib/notifications/notifier';
import type { Permission } from '@/lib/notifications/notifier.types';
import { useAppState } from '@/store/hooks';

/** A screen starts from this, since a notice that came later would move its rows under a finger. */
let lastRead: Permission | undefined;

const readPermission = async (): Promise<Permission> => (lastRead = await notifier.permission());

/** What the system lets the app do, read again on coming back from its settings. `allow` asks for more. */
export function usePermission(): { permission: Permission | undefined; allow: () => void } {
  const [permission, setPermission] = useState(() => notifier.permissionNow?.() ?? lastRead);
  const isRefused = useAppState(({ choices }) => choices.pushRefused) && permission === 'allowed';

  useEffect(() => {
    const read = (): void => void readPermission().then(setPermission, () => undefined);
    read();
    const subscription = AppState.addEventListener('change', read);
    return () => subscription.remove();
  }, []);

  async function allow(): Promise<void> {
    // The system puts its question only once or twice; after that only its settings can change the answer.
    await notifier.askPermission();
    const answer = await readPermission();
    setPermission(answer);
    if (answer === permission) await notifier.openSettings(answer);
  }
  return {
    permission: isRefused ? 'unregistered' : permission,
    allow: () => void allow().catch(() => undefined),
  };
}
