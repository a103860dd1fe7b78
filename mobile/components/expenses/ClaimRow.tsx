import { moneyText } from '@crew-travel/contract/paperwork/currencies';
import type { ExpenseFields } from '@crew-travel/contract/paperwork/expenses';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Cluster, ListRow, StatusChip } from '@/components/core';
import { EXPENSE_CATEGORIES, STANDINGS, type Standing } from '@/lib/paperwork/words';
import { dateText } from '@/lib/time/formats';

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
      detail={dotted(dateText(claim.spentOn), owner ? label : claim.note)}
      onPress={onPress}
    >
      <Cluster style={styles.figures}>
        <AppText variant="mono">{moneyText(claim)}</AppText>
        <StatusChip {...STANDINGS[standing]} />
      </Cluster>
      {trouble && (
        <AppText variant="note" tone="red">
          {trouble}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between', rowGap: 2, paddingTop: 2 },
});
