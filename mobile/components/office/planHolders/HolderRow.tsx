import type { ReachedHolder } from '@crew-travel/contract/notifications/reach';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Note, StatusChip, type Status } from '@/components/core';
import { reachInWords } from '@/components/notifications/reachWords';
import { space } from '@/theme';

/** The one name of each state, in chips and in figures. */
export const HOLDER_CHIPS: Record<ReachedHolder['state'], Status> = {
  notSignedIn: { label: 'Not signed in', tone: 'red' },
  notOnPhone: { label: 'Old plan', tone: 'amber' },
  onPhone: { label: 'On phone', tone: 'neutral' },
  acknowledged: { label: 'Got it', tone: 'green' },
};

export function unseenInWords({ soonest, changeCount }: ReachedHolder): string {
  return soonest ? `${soonest.words}${changeCount > 1 ? `, and ${changeCount - 1} more` : ''}` : '';
}

export function ReachText({ reach }: Pick<ReachedHolder, 'reach'>): ReactElement {
  return (
    <AppText variant="note" tone={reach.obstacle ? 'red' : 'quiet'} style={styles.reach}>
      {reachInWords(reach)}
    </AppText>
  );
}

/** On a phone: the name beside its buttons, over the whole width for what they have not seen. */
export function HolderRow({ holder, actions }: { holder: ReachedHolder; actions: ReactNode }): ReactElement {
  return (
    <View testID="holder" style={styles.row}>
      <View style={styles.line}>
        <View style={styles.who}>
          <AppText variant="strong">{holder.displayName}</AppText>
          <StatusChip {...HOLDER_CHIPS[holder.state]} />
        </View>
        {actions}
      </View>
      <ReachText reach={holder.reach} />
      {holder.soonest && <Note numberOfLines={3}>{unseenInWords(holder)}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  reach: { flexShrink: 1 },
  who: { flex: 1, gap: space.xs },
});
