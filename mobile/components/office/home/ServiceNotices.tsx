import type { ReactElement } from 'react';
import { Notice } from '@/components/core';
import { useOutsideServices } from '@/hooks/api/useWeekends';

/** Says what the server's operator has not switched on, and what that means for the office. */
export function ServiceNotices(): ReactElement {
  const { data: services } = useOutsideServices();
  return (
    <>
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
