import Constants from 'expo-constants';

const preset: unknown = Constants.expoConfig?.extra?.serverUrl;

/** A build may preset its team's server; a phone can be told another. */
export const presetServer = { address: typeof preset === 'string' ? preset : '', isFixed: false };
