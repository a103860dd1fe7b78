import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** For navigating from outside a screen, as when a notification is tapped. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
