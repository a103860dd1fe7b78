// Jest puts this in place of the package in every test; the presets have no working stand-in for its native side.
const listen = () => jest.fn(() => ({ remove() {} }));

module.exports = {
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'a1b2c3' })),
  setNotificationHandler: jest.fn(),
  addPushTokenListener: listen(),
  addNotificationReceivedListener: listen(),
  addNotificationResponseReceivedListener: listen(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(async () => undefined),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(async () => undefined),
  cancelScheduledNotificationAsync: jest.fn(async () => undefined),
  registerTaskAsync: jest.fn(async () => null),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  BackgroundNotificationTaskResult: { NewData: 0, NoData: 1, Failed: 2 },
};
