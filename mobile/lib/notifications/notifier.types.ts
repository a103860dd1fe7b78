import type { Device } from '@crew-travel/contract/notifications/subscriptions';
import type { PushData, PushMessage } from '@crew-travel/contract/notifications/push';

export interface Reminder extends PushMessage {
  atMs: number;
}

/** `inexact`: Android may hold a reminder back to save battery. `browser`: no pushes, and reminders only in the page. */
export type Permission = 'allowed' | 'inexact' | 'blocked' | 'browser';

export interface NotifierListeners {
  onToken(device: Device): void;
  /** A push that arrived while the app was open, which nothing has shown yet. */
  onPush(message: PushMessage): void;
  onTap(data: PushData): void;
}

/** The system's notifications. */
export interface Notifier {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  openSettings(permission: Permission): Promise<void>;
  device(): Promise<Device | undefined>;
  listen(listeners: NotifierListeners): () => void;
  show(message: PushMessage): Promise<void>;
  /** Makes these the only reminders that are set. */
  schedule(reminders: Reminder[]): Promise<void>;
  /** Removes everything shown or set, and gives up the push token. */
  wipe(): Promise<void>;
}
