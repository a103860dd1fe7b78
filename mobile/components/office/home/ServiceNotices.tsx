import type { ReactElement } from 'react';
import { Notice } from '@/components/core';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { usePushSettings } from '@/hooks/api/useAlerts';
import { useOutsideServices } from '@/hooks/api/useWeekends';

/** Says what is not switched on, at the server or on this device, and what that means for the office. */
export function ServiceNotices(): ReactElement {
  const { data: services } = useOutsideServices();
  const wantsPushes = usePushSettings().data?.enabled;
  return (
    <>
      {wantsPushes && services?.mail === false && (
        <PermissionNotice
          title="No alert here when someone misses a change"
          when={(obstacle) => obstacle !== 'inexact'}
        />
      )}
      {services?.localOnly && (
        <Notice
          tone="amber"
          icon="phone-portrait"
          title="No phone can reach this server"
          message="Its address works only on the computer that runs it. Its operator needs to give it a public https address."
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
