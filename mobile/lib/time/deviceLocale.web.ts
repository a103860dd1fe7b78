// In a browser expo-localization asks Intl, which is slow to start.

export const languageTag = (): string => navigator.language;

export const uses24Hours = (): boolean | null => null;
