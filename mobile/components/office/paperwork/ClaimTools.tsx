import { groupedBy } from '@crew-travel/contract/checks/finding';
import { totalsByCurrency } from '@crew-travel/contract/paperwork/amounts';
import { moneyText } from '@crew-travel/contract/paperwork/currencies';
import type { ExpenseStatus } from '@crew-travel/contract/paperwork/expenseRules';
import type { Expense } from '@crew-travel/contract/paperwork/expenses';
import { counted } from '@crew-travel/contract/text/counts';
import { bestMatches } from '@crew-travel/contract/text/matching';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Cluster, ToolButton } from '@/components/core';
import { SearchPicker, type PickerOption } from '@/components/forms/SearchPicker';
import { usePayment } from '@/hooks/api/useExpenses';
import { useSheetDownload } from '@/hooks/api/useSheets';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import { travelPaths } from '@/lib/api/travelPaths';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import type { NameOf } from '@/lib/office/officeView';
import { space, useTextScale } from '@/theme';
import type { ClaimFilter } from './useClaimFilter';

interface Props {
  status: ExpenseStatus;
  /** Every claim of that status. */
  claims: Expense[];
  filter: ClaimFilter;
  nameOf: NameOf;
}

const totalOf = (claims: readonly Expense[]): string => totalsByCurrency(claims).map(moneyText).join(' + ');

/** The choice of person and weekend, the total of what that shows, and what can be done with it all. */
export function ClaimTools({ status, claims, filter, nameOf }: Props): ReactElement {
  const { search, shown, userId, weekendId } = filter;
  const weekends = useOfficeWeekends().data;
  const payment = usePayment();
  const sheet = useSheetDownload();
  const picker = { flexGrow: 1, flexBasis: 150 * useTextScale() };
  const person = userId && nameOf(userId);
  const weekend = weekends?.find(({ id }) => id === weekendId)?.name ?? '';
  const [count, total] = [counted(shown.length, 'claim'), totalOf(shown)];

  const optionsBy =
    (field: 'userId' | 'weekendId', all: string, titleOf: (claim: Expense) => string) =>
    (typed: string): PickerOption[] => {
      const options = groupedBy(claims, (claim) => claim[field]).map((own) => ({
        value: own[0][field],
        title: titleOf(own[0]),
        detail: totalOf(own),
      }));
      return typed
        ? bestMatches(options, typed, ({ title }) => [title])
        : [{ value: '', title: all }, ...options];
    };

  const pay = async (): Promise<void> => {
    const sure = await askToConfirm({
      title: `Has ${person} been paid ${total}?`,
      message: `This marks the ${count} shown as paid, and cannot be undone.`,
      confirmLabel: 'Mark paid',
    });
    if (sure && (await payment.pay(shown))) showToast(`Marked ${count} paid: ${total}.`);
  };
  const download = (): Promise<boolean> =>
    sheet.download({
      path: travelPaths.expenses.sheet,
      name: `Expenses ${status} ${person} ${weekend}`,
      format: 'xlsx',
      params: { status, userId: userId || undefined, weekendId: weekendId || undefined, search: search.text },
    });

  return (
    <View style={styles.tools}>
      <View style={picker}>
        <SearchPicker
          label="Person"
          icon="person"
          shown={person}
          placeholder="Everyone"
          searchLabel="Search people"
          find={optionsBy('userId', 'Everyone', (claim) => nameOf(claim.userId))}
          onChange={filter.setUserId}
        />
      </View>
      <View style={picker}>
        <SearchPicker
          label="Weekend"
          icon="flag"
          shown={weekend}
          placeholder="All"
          searchLabel="Search weekends"
          find={optionsBy('weekendId', 'All', (claim) => claim.weekendName)}
          onChange={filter.setWeekendId}
        />
      </View>
      <Cluster style={styles.outcome}>
        {shown.length > 0 && (
          <>
            <View testID="claim-totals" style={styles.total}>
              <AppText variant="label">{count}</AppText>
              <AppText variant="mono">{total}</AppText>
            </View>
            <ToolButton label="Export" busy={sheet.busy} onPress={download} />
            {status === 'approved' && userId !== '' && (
              <ActionButton compact label={`Mark ${shown.length} paid`} busy={payment.busy} onPress={pay} />
            )}
          </>
        )}
      </Cluster>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.md },
  outcome: { flexGrow: 3, flexShrink: 1, flexBasis: 320 },
  total: { flexGrow: 1, flexShrink: 1 },
});
