import type { Device } from '@crew-travel/contract/notifications/subscriptions';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as expoPush from 'expo-notifications';
import { Platform } from 'react-native';

const RETRY_MS = 30_000;

let dropping: { retry?: ReturnType<typeof setTimeout> } | undefined;

/** The signing decides, whatever the build was configured with. A store build and a simulator have no profile to ask. */
async function isSandbox(): Promise<boolean> {
  const signedFor = await getIosPushNotificationServiceEnvironmentAsync();
  return signedFor ? signedFor === 'development' : __DEV__;
}

export async function deviceWith({ data }: expoPush.DevicePushToken): Promise<Device> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    token: String(data),
    platform,
    environment: platform === 'ios' && (await isSandbox()) ? 'sandbox' : 'production',
  };
}

export async function takeToken(): Promise<Device> {
  clearTimeout(dropping?.retry);
  dropping = undefined;
  return deviceWith(await expoPush.getDevicePushTokenAsync());
}

/** Tells whether it is gone. iOS drops it on the phone itself; Android needs a connection, so it is tried until it has one. */
export async function dropToken(): Promise<boolean> {
  clearTimeout(dropping?.retry);
  const attempt: typeof dropping = (dropping = {});
  try {
    await expoPush.unregisterForNotificationsAsync();
    return true;
  } catch {
    if (dropping === attempt) attempt.retry = setTimeout(() => void dropToken(), RETRY_MS);
    return false;
  }
}
