/** A build may preset its team's server; a phone can be told another. */
export const presetServer = { address: process.env.EXPO_PUBLIC_SERVER_URL ?? '', isFixed: false };
