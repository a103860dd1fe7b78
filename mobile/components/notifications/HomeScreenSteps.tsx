import type { ReactElement } from 'react';
import { ActionButton, ListRow, Note, RowGroup } from '@/components/core';
import type { IconName } from '@/components/core/Icon';
import { showToast } from '@/lib/feedback/toast';
import { homeScreen } from '@/lib/homeScreen/homeScreen';
import type { PhoneKind } from '@/lib/homeScreen/homeScreen.types';

const STEPS: Record<PhoneKind, { icon: IconName; title: string; detail: string }[]> = {
  ios: [
    { icon: 'share', title: 'Tap Share in Safari', detail: 'It may be under the ••• button.' },
    { icon: 'add-circle', title: 'Tap Add to Home Screen', detail: 'Scroll down the list to find it.' },
    { icon: 'notifications', title: 'Open it from there', detail: 'Sign in, and allow notifications.' },
  ],
  android: [
    {
      icon: 'ellipsis-vertical',
      title: 'Open the browser’s menu',
      detail: 'The three dots beside the address.',
    },
    { icon: 'add-circle', title: 'Tap Add to Home screen', detail: 'Some browsers call it Install app.' },
    { icon: 'notifications', title: 'Open it from there', detail: 'Allow notifications.' },
  ],
};

async function install(): Promise<void> {
  if (!(await homeScreen.install().catch(() => false)))
    showToast('This browser adds it from its menu. Follow the steps above.');
}

export function HomeScreenSteps({ phone }: { phone: PhoneKind }): ReactElement {
  return (
    <>
      <Note>From your home screen it opens with no connection, and tells you when your plan changes.</Note>
      <RowGroup>
        {STEPS[phone].map(({ title, ...step }, index) => (
          <ListRow key={title} title={`${index + 1}. ${title}`} {...step} />
        ))}
      </RowGroup>
      {phone === 'android' && (
        <ActionButton kind="secondary" icon="download" label="Add it now" onPress={install} />
      )}
    </>
  );
}
