import { recordCount } from '@crew-travel/contract/plan/planRecords';
import { addDays } from '@crew-travel/contract/time/time';
import { weekendCopySchema, type Weekend } from '@crew-travel/contract/plan/weekends';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, Notice, TextField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { VenueField } from '@/components/office/fields/VenueField';
import { ZoneField } from '@/components/office/fields/ZoneField';
import { useOfficePlan } from '@/hooks/api/usePlan';
import { useWeekendWrites } from '@/hooks/api/useWeekends';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { showToast } from '@/lib/feedback/toast';
import { dateText } from '@/lib/time/formats';
import { CopyIntoWeekend } from './CopyIntoWeekend';
import { CopyTargetField } from './CopyTargetField';

export function CopyForm({ source }: { source: Weekend }): ReactElement {
  const navigation = useNavigation();
  const { copy } = useWeekendWrites();
  const { office } = useOfficePlan(source.id);
  const isEmpty = office && recordCount(office.plan) + office.partyIds.size === 0;
  const form = useCheckedForm({
    name: '',
    venue: '',
    timezone: source.timezone,
    startDate: addDays(source.startDate, 7),
  });

  const { release } = useUnsavedGuard(form.dirty);
  const [targetId, setTargetId] = useState('');
  function openCopy(weekendId: string): void {
    release();
    navigation.dispatch(StackActions.replace('OfficeBoard', { weekendId }));
    showToast(
      isEmpty
        ? 'The weekend is made. There was no plan to copy.'
        : 'Copied into a draft. Nobody sees it until you publish.',
    );
  }
  const submit = () =>
    form.submit(weekendCopySchema, async (details) => openCopy((await copy(source.id, details)).id));

  return (
    <>
      <AppText tone="quiet">
        The copy keeps every clock time, its people and who shares a room. Flight numbers, seats, references
        and room numbers stay behind. At another venue, so do its airports and hotels: the check lists each
        until you fill it in.
      </AppText>
      {isEmpty && (
        <Notice
          tone="amber"
          message="This weekend has no plan to copy. Another coordinator’s draft is not copied."
        />
      )}
      {office?.draft[0] && <Notice tone="amber" message="The copy includes the edits in your draft." />}
      {!isEmpty && <CopyTargetField sourceId={source.id} value={targetId} onChange={setTargetId} />}
      {office && targetId ? (
        <CopyIntoWeekend source={office} weekendId={targetId} onCopied={openCopy} />
      ) : (
        <>
          <TextField label="Name" {...form.text('name')} onSubmitEditing={submit} />
          <VenueField
            {...form.text('venue')}
            onLocate={({ timezone }) => form.change({ timezone })}
            onSubmit={submit}
          />
          <DateField
            label="First day"
            hint={`In place of ${dateText(source.startDate)}. The other days move with it.`}
            near={source.startDate}
            {...form.choice('startDate')}
          />
          <ZoneField label="Time zone" on={form.values.startDate} {...form.choice('timezone')} />
          {form.problem && <Notice tone="red" message={form.problem} />}
          <ActionButton label="Copy as a draft" busy={form.busy} onPress={submit} />
        </>
      )}
    </>
  );
}
