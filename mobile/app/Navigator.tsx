import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AfterFirstFrame } from '@/components/core';
import { AppNoticeContext } from '@/components/core/ScreenFrame';
import { PlanNewsBar } from '@/components/shell/PlanNewsBar';
import { launchUrl, LINK_PREFIXES } from '@/lib/navigation/launchUrl';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { stateFromPath } from '@/lib/navigation/stateFromPath';
import { darkPalette, usePalette, type Palette } from '@/theme';
import { rootStack } from './rootStack';

const Navigation = createStaticNavigation(rootStack);

const linking = {
  enabled: true,
  prefixes: LINK_PREFIXES,
  // A screen opened from a link still has the weekend list to go back to.
  config: { initialRouteName: 'Weekends' as const },
  getStateFromPath: stateFromPath,
};

const documentTitle = { formatter: (): string => 'Crew Travel' };

const planNews = <AfterFirstFrame>{() => <PlanNewsBar />}</AfterFirstFrame>;

function navigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette === darkPalette,
    colors: {
      primary: palette.ink,
      background: palette.page,
      card: palette.page,
      text: palette.ink,
      border: palette.rule,
      notification: palette.amber,
    },
  };
}

export function Navigator(): ReactElement {
  const [url] = useState(launchUrl);
  const [links] = useState(() => ({ ...linking, getInitialURL: () => url }));
  return (
    <AppNoticeContext value={planNews}>
      <Navigation
        ref={navigationRef}
        theme={navigationTheme(usePalette())}
        linking={links}
        documentTitle={documentTitle}
      />
    </AppNoticeContext>
  );
}
