import {
  LinkingContext,
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from '@react-navigation/native';
import { ThreadContext } from '@/components/chat/threadContext';
import { WeekendIdContext } from '@/hooks/navigation/useWeekendId';

/** On a phone a drawer is drawn above the navigator. Of the contexts within that, it gets only these. */
export const SCREEN_CONTEXTS = [
  LinkingContext,
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
  WeekendIdContext,
  ThreadContext,
];
