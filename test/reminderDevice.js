// Stand-ins for expo-notifications and the alarm module, for testing the phone's scheduler.
// They follow the libraries' types and sources, and have never been compared with a phone.

export const system = {};

export function resetSystem() {
  Object.assign(system, {
    scheduled: new Map(),
    shown: new Map(),
    alarms: new Map(),
    permission: { status: "granted", granted: true, canAskAgain: true },
    lastResponse: null,
  });
}

/** Fires whatever is due, as the system does on time. */
export function deliverDue() {
  for (const [id, request] of system.scheduled) {
    if (request.trigger.date > Date.now()) continue;
    system.scheduled.delete(id);
    system.shown.set(id, request);
  }
}

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  scheduleNotificationAsync: jest.fn(async (request) => {
    if (request.trigger.date <= Date.now()) throw new Error("time interval must be greater than 0");
    system.scheduled.set(request.identifier, request);
    return request.identifier;
  }),
  cancelScheduledNotificationAsync: jest.fn(async (id) => void system.scheduled.delete(id)),
  // iOS gives back no date.
  getAllScheduledNotificationsAsync: async () =>
    [...system.scheduled.values()].map(({ identifier, content }) => ({ identifier, content })),
  getPresentedNotificationsAsync: async () =>
    [...system.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id) => void system.shown.delete(id),
  setNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: jest.fn(async () => system.permission),
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  requestExactAlarmPermissionsAsync: jest.fn(async () => ({ granted: true })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
};

export const alarmModule = {
  canRingAlarms: () => true,
  getAlarmPermission: async () => "granted",
  requestAlarmPermission: async () => "granted",
  scheduleAlarm: jest.fn(async (alarm) => void system.alarms.set(alarm.id, alarm)),
  cancelAlarm: jest.fn(async (id) => void system.alarms.delete(id)),
  listAlarms: async () =>
    [...system.alarms.values()].filter(({ at }) => at > Date.now()).map(({ id }) => id),
  stopRingingAlarms: jest.fn(async () => {}),
};
