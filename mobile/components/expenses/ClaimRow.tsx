import type { ExpenseFields } from '@crew-travel/contract/expenses';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow, StatusChip } from '@/components/core';
import { EXPENSE_CATEGORIES, moneyText, STANDINGS, type Standing } from '@/lib/papers/words';
import { dateText } from '@/lib/time/formats';
import { space } from '@/theme';

interface Props {
  claim: ExpenseFields;
  standing: Standing;
  /** Whose it is, in the office's list. */
  owner?: string;
  /** Why it was rejected or not sent. */
  trouble?: string | null;
  onPress: () => void;
}

export function ClaimRow({ claim, standing, owner, trouble, onPress }: Props): ReactElement {
  const { label, icon } = EXPENSE_CATEGORIES[claim.category];
  return (
    <ListRow
      icon={icon}
      title={owner ?? label}
      detail={[dateText(claim.spentOn), owner ? label : claim.note].filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={
        <View style={styles.end}>
          <AppText variant="mono">{moneyText(claim)}</AppText>
          <View>
            <StatusChip {...STANDINGS[standing]} />
          </View>
        </View>
      }
    >
      {trouble && (
        <AppText variant="note" tone="red">
          {trouble}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', gap: space.xs },
});
