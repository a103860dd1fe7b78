import { checkSpentOn } from '@crew-travel/contract/paperwork/expenseRules';
import { expenseFieldsSchema } from '@crew-travel/contract/paperwork/expenses';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, ChoiceField, DateField, Notice, TextField } from '@/components/core';
import { PhotoField } from '@/components/files/PhotoField';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { useClaims } from '@/hooks/api/useExpenses';
import { useWeekends } from '@/hooks/api/useWeekends';
import { useAccount } from '@/hooks/session/useAccount';
import { useActing } from '@/hooks/session/useActing';
import { useNow } from '@/hooks/ui/useNow';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useFormFile } from '@/hooks/useFormFile';
import { lastCurrency, type ClaimLine } from '@/lib/paperwork/claimLines';
import { claimWeekends } from '@/lib/paperwork/claimWeekends';
import { choicesOf, EXPENSE_CATEGORIES } from '@/lib/paperwork/words';
import { space, useTextScale } from '@/theme';
import { localToday } from '@/lib/time/formats';

const NEAREST_WEEKENDS = 4;
const NO_WEEKEND = 'A claim belongs to a weekend, and there is none to choose yet.';

export function ClaimForm({ line, onClose }: { line?: ClaimLine; onClose: () => void }): ReactElement {
  const { team } = useAccount();
  const { person } = useActing();
  const claims = useClaims();
  const textScale = useTextScale();
  const now = useNow();
  const today = localToday(now);
  const listed = useWeekends().data;
  const weekends = claimWeekends(listed ?? [], today);
  const nearestId = weekends[0]?.id ?? '';
  const [allWeekends, setAllWeekends] = useState(false);
  const earlier = line?.fields;
  const form = useCheckedForm({
    weekendId: earlier?.weekendId ?? '',
    amount: earlier?.amount ?? '',
    currency: earlier?.currency ?? lastCurrency(claims.lines, nearestId) ?? team.homeCurrency,
    category: earlier?.category ?? 'meals',
    spentOn: earlier?.spentOn ?? today,
    note: earlier?.note ?? '',
    file: 0,
  });
  const photo = useFormFile(form, `claim ${line?.key ?? 'new'}`);
  // The list may come only after the form has opened.
  const weekendId = form.values.weekendId || nearestId;
  const offered = weekends.filter(
    ({ id }, place) => allWeekends || place < NEAREST_WEEKENDS || id === weekendId,
  );

  const submit = () =>
    form.submit(
      (values) => expenseFieldsSchema.parse({ ...values, weekendId }),
      async (fields) => {
        checkSpentOn(fields.spentOn, now);
        await claims.save(fields, photo.value, line);
      },
      {
        file: photo.value || line ? undefined : 'Add a photo of the receipt.',
        weekendId: weekendId ? undefined : NO_WEEKEND,
      },
    );

  return (
    <FormDrawer
      title={line ? 'Edit expense' : 'New expense'}
      label={person.displayName}
      form={form}
      submitLabel={line ? 'Save' : 'Submit'}
      onSubmit={submit}
      onClose={onClose}
    >
      {listed && !weekendId && <Notice tone="amber" message={NO_WEEKEND} />}
      <PhotoField label="Receipt" hint={line && 'The receipt is kept, unless you add another.'} {...photo} />
      <View style={styles.money}>
        <TextField
          label="Amount"
          mono
          inputMode="decimal"
          placeholder="0.00"
          style={{ flexGrow: 2, flexBasis: 130 * textScale }}
          {...form.text('amount')}
        />
        <TextField
          label="Currency"
          mono
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
          style={{ flexGrow: 1, flexBasis: 80 * textScale }}
          {...form.text('currency')}
        />
      </View>
      <ChoiceField label="Category" options={choicesOf(EXPENSE_CATEGORIES)} {...form.choice('category')} />
      <DateField label="Date" max={today} {...form.choice('spentOn')} />
      <ChoiceField
        label="Weekend"
        options={offered.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.choice('weekendId')}
        value={weekendId}
      />
      {offered.length < weekends.length && (
        <ActionButton compact kind="quiet" label="Show all weekends" onPress={() => setAllWeekends(true)} />
      )}
      <TextField label="Note" {...form.text('note')} />
    </FormDrawer>
  );
}

const styles = StyleSheet.create({
  money: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
