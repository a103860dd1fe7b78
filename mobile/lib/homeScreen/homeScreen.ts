import type { HomeScreen } from './homeScreen.types';

/** The phone app is there already, and its storage lasts. */
export const homeScreen: HomeScreen = {
  tabOn: () => undefined,
  watchForOffer: () => undefined,
  install: async () => false,
  askForLastingStorage: () => undefined,
};
