import { LEAD_CHOICES, type RemindedType } from '@crew-travel/contract/notifications/reminderLeads';
import { MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { durationInWords } from '@crew-travel/contract/time/durations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Divider, FieldShell, LoadingState, Note, Segmented } from '@/components/core';
import { useReminders } from '@/hooks/notifications/useReminders';
import { instantText } from '@/lib/time/formats';

const LABELS: [RemindedType, string][] = [
  ['flight', 'Before a flight'],
  ['transfer', 'Before a transfer'],
  ['callTime', 'Before a call time'],
];

const optionFor = (minutes: number) => ({
  value: String(minutes),
  label: minutes === 0 ? 'Off' : durationInWords(minutes * MINUTE_MS),
});

export function ReminderSettings(): ReactElement {
  const { leads, coming, choose } = useReminders();
  if (!leads) return <LoadingState />;
  const [next] = coming;
  return (
    <Card>
      {LABELS.map(([type, label]) => (
        <FieldShell key={type} label={label}>
          <Segmented
            label={label}
            options={[0, ...LEAD_CHOICES[type]].map(optionFor)}
            value={String(leads[type])}
            onChange={(minutes) => choose({ ...leads, [type]: Number(minutes) })}
          />
        </FieldShell>
      ))}
      <Divider />
      <AppText variant="label">Next reminder</AppText>
      {next ? (
        <View>
          <Note mono>{instantText(toInstant(next.atMs), next.item.startZone)}</Note>
          <AppText variant="strong">“{next.title}”</AppText>
        </View>
      ) : (
        <AppText tone="quiet">None is coming up.</AppText>
      )}
    </Card>
  );
}
