import { getCalendars, getLocales } from 'expo-localization';

export const languageTag = (): string => getLocales()[0].languageTag;

/** Null where the device has no such switch. */
export const uses24Hours = (): boolean | null => getCalendars()[0].uses24hourClock;
