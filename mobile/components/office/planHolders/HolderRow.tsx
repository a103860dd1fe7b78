import type { PlanHolder } from '@crew-travel/contract/checks/readiness';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, StatusChip, type StatusTone } from '@/components/core';
import { space } from '@/theme';

export const HOLDER_CHIPS: Record<PlanHolder['state'], { label: string; tone: StatusTone }> = {
  notSignedIn: { label: 'Not signed in yet', tone: 'red' },
  notOnPhone: { label: 'Not on their phone yet', tone: 'amber' },
  onPhone: { label: 'On their phone', tone: 'neutral' },
  acknowledged: { label: 'Acknowledged', tone: 'green' },
};

export function unseenInWords({ soonest, changeCount }: PlanHolder): string {
  return soonest ? `${soonest.words}${changeCount > 1 ? `, and ${changeCount - 1} more` : ''}` : '';
}

/** On a phone: the name beside its buttons, over the whole width for what they have not seen. */
export function HolderRow({ holder, actions }: { holder: PlanHolder; actions: ReactNode }): ReactElement {
  return (
    <View testID="holder" style={styles.row}>
      <View style={styles.line}>
        <View style={styles.who}>
          <AppText variant="strong">{holder.displayName}</AppText>
          <StatusChip {...HOLDER_CHIPS[holder.state]} />
        </View>
        {actions}
      </View>
      {holder.soonest && (
        <AppText variant="note" tone="quiet" numberOfLines={3}>
          {unseenInWords(holder)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  who: { flex: 1, gap: space.xs },
});
