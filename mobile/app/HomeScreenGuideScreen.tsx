import type { ReactElement } from 'react';
import { Notice, ScreenFrame } from '@/components/core';
import { HomeScreenSteps } from '@/components/notifications/HomeScreenSteps';
import { homeScreen } from '@/lib/homeScreen/homeScreen';

export default function HomeScreenGuideScreen(): ReactElement {
  const phone = homeScreen.tabOn();
  return (
    <ScreenFrame label="Crew Travel" title="Add to your home screen">
      {phone ? (
        <HomeScreenSteps phone={phone} />
      ) : (
        <Notice message="This is needed only in a phone’s browser." />
      )}
    </ScreenFrame>
  );
}
