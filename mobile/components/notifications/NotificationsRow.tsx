import type { PushSettings } from '@crew-travel/contract/notifications/subscriptions';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ListRow, SwitchRow } from '@/components/core';
import { usePushSettings, usePushSwitch } from '@/hooks/api/useAlerts';
import { errorWords } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { space } from '@/theme';
import { PermissionNotice } from './PermissionNotice';

function detailFor({ platforms, mail }: PushSettings, enabled: boolean): string {
  if (!enabled) return 'Off. You will not hear of a moved flight or call until you open the app.';
  const isServed = Platform.OS === 'web' || platforms.some((platform) => platform === Platform.OS);
  if (isServed)
    return `Plan changes, flight news and chat.${mail ? ' A change that does not reach your phone is mailed.' : ''}`;
  return mail
    ? 'Your team’s server cannot push to this app, so plan changes are mailed to you.'
    : 'Your team’s server does not send them yet. Open the app to see changes.';
}

/** The account's switch for pushes, as a row of a RowGroup. */
export function NotificationsRow(): ReactElement {
  const { data, error } = usePushSettings();
  const { mutate, isPending, variables } = usePushSwitch();
  // Taken as on until known, so that the notice does not arrive late and move the rows under a thumb.
  const enabled = isPending ? variables : (data?.enabled ?? true);
  return (
    <View>
      {data ? (
        <SwitchRow
          inset
          label="Notifications"
          detail={detailFor(data, enabled)}
          value={enabled}
          disabled={isPending}
          onChange={(on) =>
            mutate(on, { onError: (fault) => showToast({ tone: 'error', message: errorWords(fault) }) })
          }
        />
      ) : (
        // A switch would claim a position that this phone does not know.
        <ListRow title="Notifications" detail={error ? errorWords(error) : 'Checking…'} />
      )}
      {enabled && <PermissionNotice when={(obstacle) => obstacle !== 'inexact'} style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginBottom: space.lg },
});
