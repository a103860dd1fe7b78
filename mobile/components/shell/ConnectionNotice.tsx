import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '@/components/core';
import { useNow } from '@/hooks/ui/useNow';
import { useOnline } from '@/hooks/session/useOnline';
import { isOwnWork } from '@/lib/queueKinds';
import { recentText } from '@/lib/time/formats';
import { useAppState } from '@/store/hooks';
import { selectIsExpired } from '@/store/selectors';
import { PINNED_TEXT_SCALE } from '@/theme';

interface Props {
  /** When the server last confirmed what is on screen. */
  updatedAt?: number;
  /** The zone in which that time is shown, with its offset. The device's own where there is no weekend. */
  zone?: string;
  /** The last read failed although the server can be reached. */
  failed?: boolean;
}

/** Says why what is on screen may be old: no connection, an ended session, or a server in trouble. */
export function ConnectionNotice({ updatedAt, zone, failed = false }: Props): ReactElement | null {
  const navigation = useNavigation();
  const online = useOnline();
  const expired = useAppState(selectIsExpired);
  const hasUnsent = useAppState((state) => state.queue.some(isOwnWork));
  const now = useNow();
  const isStale = failed && updatedAt !== undefined;
  if (online && !expired && !isStale) return null;

  const shownIn = zone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const since = updatedAt === undefined ? '' : ` – last updated ${recentText(updatedAt, shownIn, now)}`;
  if (!online)
    return <Notice icon="cloud-offline" mostScale={PINNED_TEXT_SCALE} message={`Offline${since}`} />;
  if (!expired)
    return (
      <Notice icon="cloud-offline" mostScale={PINNED_TEXT_SCALE} message={`Could not refresh${since}`} />
    );
  return (
    <Notice
      tone="amber"
      mostScale={PINNED_TEXT_SCALE}
      title={hasUnsent ? 'Sign in to send and get changes' : 'Sign in to get changes'}
      message={`Your session has ended${since}`}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignInAgain') }}
    />
  );
}
