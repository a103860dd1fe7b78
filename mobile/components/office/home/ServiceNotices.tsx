import type { ReactElement } from 'react';
import { Notice } from '@/components/core';
import { useOutsideServices } from '@/hooks/api/useWeekends';

/** Says what the server's operator has not switched on, and what that means for the office. */
export function ServiceNotices(): ReactElement {
  const { data: services } = useOutsideServices();
  return (
    <>
      {services?.push === false && (
        <Notice
          tone="amber"
          icon="notifications-off"
          title="Push is off"
          message="Crew see a change only when they open the app, so call about anything urgent. Whoever runs the server can switch it on."
        />
      )}
      {services?.mail === false && (
        <Notice
          icon="mail"
          title="Mail is off"
          message="Invites are not mailed. Pass on each link, or show its QR code."
        />
      )}
    </>
  );
}
