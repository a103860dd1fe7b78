import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { CalendarLinkCard } from '@/components/notifications/CalendarLinkCard';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { ReminderSettings } from '@/components/notifications/ReminderSettings';
import { Note, Notice, ScreenFrame, SectionHeading } from '@/components/core';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { useAccount } from '@/hooks/session/useAccount';

const HOW_THEY_COME =
  Platform.OS === 'web'
    ? 'With this page closed they come from the server, so they need a connection and Notifications switched on.'
    : 'They need no connection, and follow the plan as this phone last saw it.';

export default function AlertsScreen(): ReactElement {
  const { user, represented } = useAccount();
  return (
    <ScreenFrame title="Reminders and calendar" label={user.displayName} banner={<ConnectionNotice />}>
      <SectionHeading small title="Reminders" />
      {represented.length > 0 && (
        <Notice message="Reminders and the calendar cover your own travel, not your drivers’." />
      )}
      <PermissionNotice />
      <ReminderSettings />
      <Note>
        {HOW_THEY_COME} A delay never postpones one. They are not wake-up alarms: silent mode silences them.
      </Note>
      <SectionHeading small title="Calendar" />
      <CalendarLinkCard />
      <Note>
        Some calendars refresh only once a day, so the app has the latest. Anyone with the link can see your
        times, titles and places. It leaves out notes, and the room number and references that the app holds
        for you.
      </Note>
    </ScreenFrame>
  );
}
