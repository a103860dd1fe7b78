import { moneyText } from '@crew-travel/contract/paperwork/currencies';
import { totalsByCurrency } from '@crew-travel/contract/paperwork/amounts';
import { EXPENSE_STATUSES } from '@crew-travel/contract/paperwork/expenseRules';
import type { Expense } from '@crew-travel/contract/paperwork/expenses';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '@/components/core';
import { STANDINGS } from '@/lib/paperwork/words';

export function ClaimTotals({ claims }: { claims: readonly Expense[] }): ReactElement | null {
  if (claims.length === 0) return null;
  return (
    <Card testID="claim-totals">
      {EXPENSE_STATUSES.map((status) => {
        const totals = totalsByCurrency(claims.filter((claim) => claim.status === status));
        return (
          totals.length > 0 && (
            <View key={status} style={styles.line}>
              <AppText variant="label">Total {STANDINGS[status].label.toLowerCase()}</AppText>
              <AppText variant="mono" style={styles.sums}>
                {totals.map(moneyText).join('\n')}
              </AppText>
            </View>
          )
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  sums: { textAlign: 'right' },
});
