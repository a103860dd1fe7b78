import { figureOf, isCurrency, moneyText, readMoney } from '@crew-travel/contract/paperwork/currencies';
import { checkSpentOn } from '@crew-travel/contract/paperwork/expenseRules';
import {
  expenseFieldsSchema,
  type Expense,
  type ExpenseFields,
} from '@crew-travel/contract/paperwork/expenses';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, ChoiceField, Notice, TextField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { PhotoField } from '@/components/files/PhotoField';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { useClaims, useClaimWeekends } from '@/hooks/api/useExpenses';
import { useFileLoader } from '@/hooks/api/useFiles';
import { useAccount } from '@/hooks/session/useAccount';
import { useActing } from '@/hooks/session/useActing';
import { useNow } from '@/hooks/ui/useNow';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useFormFile } from '@/hooks/useFormFile';
import { travelPaths } from '@/lib/api/travelPaths';
import { lastCurrency, type ClaimLine } from '@/lib/paperwork/claimLines';
import { claimWeekends } from '@/lib/paperwork/claimWeekends';
import { choicesOf, EXPENSE_CATEGORIES } from '@/lib/paperwork/words';
import { space, useTextScale } from '@/theme';
import { localToday } from '@/lib/time/formats';
import { CurrencyField } from './CurrencyField';

const NEAREST_WEEKENDS = 4;
const NO_WEEKEND = 'A claim belongs to a weekend, and there is none to choose yet.';
const WEEKEND_GONE = 'Its weekend has been deleted. Choose another.';

interface Props {
  /** The claim to edit. */
  line?: ClaimLine;
  /** A rejected claim, to correct and send as a new one. */
  rejected?: Expense;
  /** The claim just submitted, whose weekend, day and currency this one starts with. */
  previous?: ExpenseFields;
  onAnother?: (submitted: ExpenseFields) => void;
  onClose: () => void;
}

export function ClaimForm({ line, rejected, previous, onAnother, onClose }: Props): ReactElement {
  const { team } = useAccount();
  const { person } = useActing();
  const claims = useClaims();
  const loadFile = useFileLoader();
  const textScale = useTextScale();
  const now = useNow();
  const today = localToday(now);
  const listed = useClaimWeekends();
  const weekends = claimWeekends(listed ?? [], today);
  const [allWeekends, setAllWeekends] = useState(false);
  const earlier = line?.fields ?? rejected;
  const start = earlier ?? previous;
  const form = useCheckedForm({
    weekendId: start?.weekendId ?? '',
    amount: earlier ? figureOf(earlier) : '',
    currency: start?.currency ?? '',
    category: earlier?.category ?? 'meals',
    spentOn: start?.spentOn ?? today,
    note: earlier?.note ?? '',
    file: 0,
  });
  const photo = useFormFile(form, `claim ${line?.key ?? rejected?.id ?? 'new'}`);
  const keptReceipt = rejected?.receiptUrl
    ? { fileUrl: rejected.receiptUrl, mime: rejected.receiptMime ?? '', list: travelPaths.expenses.own }
    : undefined;
  // The list may come only after the form has opened.
  const weekendId = form.values.weekendId || (weekends[0]?.id ?? '');
  const offered = weekends.filter(
    ({ id }, place) => allWeekends || place < NEAREST_WEEKENDS || id === weekendId,
  );
  const weekend = weekends.find(({ id }) => id === weekendId);
  const weekendProblem = weekends.length > 0 ? WEEKEND_GONE : NO_WEEKEND;
  // A weekend that holds a claim cannot be deleted, whatever this phone's list says.
  const hasWeekend = weekend !== undefined || weekendId === (line?.stored ?? rejected)?.weekendId;
  const likely = [weekend?.currency, lastCurrency(claims.lines, weekendId), team.homeCurrency];
  const currency = form.values.currency || (likely.find((code) => code && isCurrency(code)) ?? '');

  function read(values: typeof form.values): ExpenseFields {
    const correctsId = rejected?.id ?? line?.fields.correctsId;
    const fields = expenseFieldsSchema.parse({ ...values, weekendId, currency, correctsId });
    checkSpentOn(fields.spentOn, now);
    return { ...fields, ...readMoney(fields, line?.stored) };
  }
  const submit = (then?: Props['onAnother']) =>
    form.submit(
      read,
      async (fields) => {
        await claims.save(fields, photo.value ?? (keptReceipt && (await loadFile(keptReceipt))), line);
        then?.(fields);
      },
      {
        file: photo.value || line || keptReceipt ? undefined : 'Add a photo of the receipt.',
        weekendId: hasWeekend ? undefined : weekendProblem,
      },
    );

  return (
    <FormDrawer
      title={line ? 'Edit expense' : 'New expense'}
      label={person.displayName}
      form={form}
      submitLabel={line ? 'Save' : 'Submit'}
      onSubmit={() => submit()}
      onClose={onClose}
      otherAction={
        onAnother && (
          <ActionButton
            compact
            kind="quiet"
            label="Submit and add another"
            disabled={form.busy}
            onPress={() => submit(onAnother)}
          />
        )
      }
    >
      {previous && <Notice tone="green" message={`Your claim for ${moneyText(previous)} is saved.`} />}
      {rejected?.rejectReason && (
        <Notice tone="red" title="The last one was rejected" message={rejected.rejectReason} />
      )}
      <PhotoField
        label="Receipt"
        hint={earlier && 'The receipt is kept, unless you add another.'}
        {...photo}
      />
      <ChoiceField
        label="Weekend"
        options={offered.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.choice('weekendId')}
        value={weekendId}
        {...(listed && !hasWeekend && { error: weekendProblem })}
      />
      {offered.length < weekends.length && (
        <ActionButton compact kind="quiet" label="Show all weekends" onPress={() => setAllWeekends(true)} />
      )}
      <View style={styles.money}>
        <TextField
          label="Amount"
          mono
          inputMode="decimal"
          placeholder="0"
          style={{ flexGrow: 2, flexBasis: 130 * textScale }}
          {...form.text('amount')}
          // Once an amount is typed, its currency no longer follows the weekend.
          onChangeText={(amount) => form.change({ amount, currency })}
        />
        <View style={{ flexGrow: 1, flexBasis: 120 * textScale }}>
          <CurrencyField likely={likely} {...form.choice('currency')} value={currency} />
        </View>
      </View>
      <ChoiceField label="Category" options={choicesOf(EXPENSE_CATEGORIES)} {...form.choice('category')} />
      <DateField label="Date" max={today} {...form.choice('spentOn')} />
      <TextField label="Note" {...form.text('note')} />
    </FormDrawer>
  );
}

/** A pile of receipts, each in a fresh form. */
export function NewClaims({ onClose }: Pick<Props, 'onClose'>): ReactElement {
  const [sent, setSent] = useState<ExpenseFields[]>([]);
  return (
    <ClaimForm
      key={sent.length}
      previous={sent.at(-1)}
      onAnother={(fields) => setSent([...sent, fields])}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  money: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
