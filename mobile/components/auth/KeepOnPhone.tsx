import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ActionButton, SectionHeading } from '@/components/core';
import { HomeScreenSteps } from '@/components/notifications/HomeScreenSteps';
import { useServerOffer } from '@/hooks/api/useAccounts';
import type { PhoneKind } from '@/lib/homeScreen/homeScreen.types';
import { appLink, type AccountLink } from '@/lib/session/accountLink';

/** For a link opened in a phone's browser: the operator's app if there is one, and the home screen either way. */
export function KeepOnPhone({
  phone,
  link,
}: {
  phone: PhoneKind;
  link: Required<AccountLink>;
}): ReactElement {
  const download = useServerOffer(link.server)?.phoneApps[phone];
  return (
    <>
      {download && (
        <>
          <SectionHeading small title="Your team has a phone app" />
          <ActionButton
            kind="secondary"
            icon="download"
            label="Get the phone app"
            onPress={() => void Linking.openURL(download)}
          />
          <ActionButton
            kind="quiet"
            label="Open in the phone app"
            onPress={() => void Linking.openURL(appLink(link))}
          />
        </>
      )}
      {link.kind === 'invite' && (
        <>
          <SectionHeading
            small
            title={download ? 'Or accept here, then keep this page' : 'Then keep it on your phone'}
          />
          <HomeScreenSteps phone={phone} />
        </>
      )}
    </>
  );
}
