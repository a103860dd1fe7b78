import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import {
  ActionButton,
  AppText,
  Card,
  Cluster,
  Divider,
  Note,
  Notice,
  StatusChip,
  ToolButton,
} from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { useCalendarLink, useCalendarWrite } from '@/hooks/api/useAlerts';
import { errorWords } from '@/lib/api/errors';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { copy } from '@/lib/itinerary/reachOut';

const QUESTIONS = {
  make: { title: 'Replace the link?', confirmLabel: 'Replace link' },
  revoke: { title: 'Revoke the link?', confirmLabel: 'Revoke link' },
};

function subscribeTo(url: string): void {
  Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
    showToast('No calendar here takes the link. Copy it instead.'),
  );
}

export function CalendarLinkCard(): ReactElement {
  const link = useCalendarLink();
  const { data, url } = link;
  const write = useCalendarWrite();
  if (!data) return <ReadState reads={[link]} />;

  async function endLink(action: keyof typeof QUESTIONS): Promise<void> {
    const message =
      'Calendars that use it stop updating, and may keep showing old times until you remove them.';
    if (await askToConfirm({ ...QUESTIONS[action], message, destructive: true })) write.mutate(action);
  }

  const failure = write.error && <Notice tone="red" message={errorWords(write.error)} />;
  if (!data.createdAt) {
    return (
      <Card>
        <AppText>
          Put your flights, transfers, calls and hotels in your own calendar, for every weekend.
        </AppText>
        {failure}
        <ActionButton
          label="Create calendar link"
          icon="calendar-clear"
          busy={write.isPending}
          onPress={() => write.mutate('make')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Cluster>
        <StatusChip label="Link is on" tone="green" />
      </Cluster>
      {url ? (
        <>
          <Note mono selectable testID="calendar-link">
            {url}
          </Note>
          {Platform.OS !== 'android' && (
            <ActionButton label="Subscribe" icon="calendar-clear" onPress={() => subscribeTo(url)} />
          )}
          <ActionButton label="Copy link" icon="copy" kind="secondary" onPress={() => copy(url, 'Link')} />
          <Note>
            For Google Calendar, open it in a browser and paste the link under Other calendars, From URL.
          </Note>
        </>
      ) : (
        <AppText>
          It was made on another device or before you signed in. Replace it to get a link here.
        </AppText>
      )}
      {failure}
      <Divider />
      <Cluster>
        <ToolButton label="Replace" disabled={write.isPending} onPress={() => void endLink('make')} />
        <ActionButton
          compact
          label="Revoke"
          kind="danger"
          disabled={write.isPending}
          onPress={() => void endLink('revoke')}
        />
      </Cluster>
    </Card>
  );
}
