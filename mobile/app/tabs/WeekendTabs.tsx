import {
  createPathConfigForStaticNavigation,
  type NavigatorScreenParams,
  type StaticParamList,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { WeekendIdContext } from '@/hooks/navigation/useWeekendId';
import { lazyScreen } from '../lazyScreen';
import { createTabs } from '../navigators';
import ItineraryScreen from './ItineraryScreen';

const tabs = createTabs({
  // Back leaves the weekend, whichever tab is open.
  backBehavior: 'none',
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Itinerary: { screen: ItineraryScreen, linking: 'itinerary' },
    Room: { screen: lazyScreen('RoomScreen'), linking: 'room' },
    Documents: { screen: lazyScreen('DocumentsScreen'), linking: 'documents' },
    Chat: { screen: lazyScreen('ChatScreen'), linking: 'chat' },
    More: { screen: lazyScreen('MoreScreen'), linking: 'more' },
  },
});

const Tabs = tabs.getComponent();

export const weekendTabLinks = createPathConfigForStaticNavigation(tabs);

type TabChoice = NavigatorScreenParams<StaticParamList<typeof tabs>> | { screen?: undefined };

export default function WeekendTabs({
  route,
}: StaticScreenProps<{ weekendId: string } & TabChoice>): ReactElement {
  const { weekendId } = route.params;
  return (
    <WeekendIdContext value={weekendId}>
      <Tabs />
    </WeekendIdContext>
  );
}
