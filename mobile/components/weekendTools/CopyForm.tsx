import { addDays } from '@crew-travel/contract/time';
import { weekendCopySchema, type Weekend } from '@crew-travel/contract/weekends';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, AppText, DateField, Notice, TextField } from '@/components/core';
import { ZoneField } from '@/components/office/ZoneField';
import { useCopyWeekend } from '@/hooks/api/useTeam';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { showToast } from '@/lib/feedback/toast';

export function CopyForm({ source }: { source: Weekend }): ReactElement {
  const navigation = useNavigation();
  const copy = useCopyWeekend(source.id);
  const form = useCheckedForm(weekendCopySchema, {
    name: '',
    venue: '',
    timezone: source.timezone,
    startDate: addDays(source.startDate, 7),
  });
  const { values, errors, set } = form;
  const { release } = useUnsavedGuard(form.dirty);
  const submit = () =>
    form.submit(async (details) => {
      const { id } = await copy(details);
      release();
      navigation.dispatch(StackActions.replace('OfficeBoard', { weekendId: id }));
      showToast('Copied into a draft. Nobody sees it until you publish.');
    });

  return (
    <>
      <AppText tone="quiet">
        The copy keeps every clock time, its people and who shares a room. Flight numbers, seats, references
        and room numbers stay behind.
      </AppText>
      {form.problem && <Notice tone="red" message={form.problem} />}
      <TextField
        label="Name"
        value={values.name}
        onChangeText={set('name')}
        error={errors.name}
        onSubmitEditing={submit}
      />
      <TextField
        label="Venue"
        value={values.venue}
        onChangeText={set('venue')}
        error={errors.venue}
        onSubmitEditing={submit}
      />
      <DateField
        label="First day"
        value={values.startDate}
        onChange={set('startDate')}
        error={errors.startDate}
        near={source.startDate}
      />
      <ZoneField
        label="Time zone"
        value={values.timezone}
        onChange={set('timezone')}
        error={errors.timezone}
        on={values.startDate || undefined}
      />
      <ActionButton label="Copy as a draft" busy={form.busy} onPress={submit} />
    </>
  );
}
