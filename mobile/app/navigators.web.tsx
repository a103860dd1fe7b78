// The library's navigators bring headers, transitions and native screens, none of which this app uses in a browser.
import { createNavigatorFactory } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { PlainStack, PlainTabs } from '@/components/shell/PlainNavigators';
import { useLaterScreensLoaded } from './lazyScreen';

/** Chat takes the longest to draw, and is opened the most. */
function TabsWithChatReady(props: ComponentProps<typeof PlainTabs>): ReactElement {
  return <PlainTabs {...props} drawnAhead={useLaterScreensLoaded() ? 'Chat' : undefined} />;
}

export const createStack = createNavigatorFactory(PlainStack);
export const createTabs = createNavigatorFactory(TabsWithChatReady);
