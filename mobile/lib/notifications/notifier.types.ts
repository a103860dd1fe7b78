import type { Device } from '@crew-travel/contract/notifications/subscriptions';
import type { PushData, PushMessage } from '@crew-travel/contract/notifications/push';

export interface Reminder extends PushMessage {
  atMs: number;
}

/** `inexact`: Android may hold a reminder back to save battery. Those after `blocked` are a browser's. */
export type Permission =
  | 'allowed'
  | 'inexact'
  | 'blocked'
  | 'unasked'
  | 'notOnHomeScreen'
  | 'blockedInBrowser'
  | 'unsupported'
  | 'unregistered';

export interface NotifierListeners {
  onToken(device: Device): void;
  /** A browser can subscribe only from now on. */
  onAllowed(): void;
  /** A push that arrived while the app was open, which nothing has shown yet. */
  onPush(message: PushMessage): void;
  onTap(data: PushData): void;
}

/** The system's notifications. */
export interface Notifier {
  permission(): Promise<Permission>;
  /** Where the system can say at once. */
  permissionNow?(): Permission;
  askPermission(): Promise<void>;
  openSettings(permission: Permission): Promise<void>;
  /** `serverKey` fetches the key to which a browser ties its subscription. */
  device(serverKey: () => Promise<string>): Promise<Device | undefined>;
  listen(listeners: NotifierListeners): () => void;
  show(message: PushMessage): Promise<void>;
  /** Makes these the only reminders that are set. */
  schedule(reminders: Reminder[]): Promise<void>;
  /** Removes everything shown or set, and gives up the push token. */
  wipe(): Promise<void>;
}
