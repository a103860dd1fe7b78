export type PhoneKind = 'ios' | 'android';

/** Putting the web app on a phone's home screen. */
export interface HomeScreen {
  /** The kind of phone, while the app runs in a tab of its browser. */
  tabOn(): PhoneKind | undefined;
  /** Call it as the bundle loads: a browser offers its own dialog only once. */
  watchForOffer(): void;
  /** Opens that dialog. False if the browser has offered none. */
  install(): Promise<boolean>;
  /** Without it, Safari wipes the stored plan and unsent claims after a week with no visit. */
  askForLastingStorage(): void;
}
