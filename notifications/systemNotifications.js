// The only file that calls expo-notifications. Everything here is local: there is no push.
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { MINUTE_MS } from "../constants/timing";
import { getWords } from "../i18n";
import { readEntryId } from "./entryIds";

// Without exact timing, Android may deliver this long after the time asked for.
const LATE_LIMIT_MS = 60 * MINUTE_MS;

let channelLanguage = null;
let isRearmed = false;

export async function schedule({ id, at, title, body }) {
  await nameChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: readEntryId(id).kind === "daily" ? "brief" : "reminders",
    },
  });
}

export function cancel(id) {
  return Notifications.cancelScheduledNotificationAsync(id);
}

/** Takes back one whose time has come, whether it is showing or still on its way. */
export async function withdraw(id) {
  await cancel(id);
  await Notifications.dismissNotificationAsync(id);
}

/** `late` ones are due but not delivered yet. A repair must not take them for leftovers. */
export async function listScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const ids = requests.map(({ identifier }) => identifier);
  const now = Date.now();
  const isLate = (id) => {
    const delay = now - readEntryId(id).at;
    return delay >= 0 && delay <= LATE_LIMIT_MS;
  };
  return { waiting: ids.filter((id) => !isLate(id)), late: ids.filter(isLate) };
}

export async function listShown() {
  const shown = await Notifications.getPresentedNotificationsAsync();
  return shown.map(({ request }) => request.identifier);
}

/** A force stop on Android clears the system's timers, yet the library still lists them. */
export async function rearmAfterForceStop() {
  if (Platform.OS !== "android" || isRearmed || AppState.currentState !== "active") return;
  isRearmed = true;
  for (const {
    identifier: id,
    content,
  } of await Notifications.getAllScheduledNotificationsAsync()) {
    const { at } = readEntryId(id);
    if (at > Date.now()) await schedule({ id, at, title: content.title, body: content.body });
  }
}

// Android reports "denied" before it has ever asked, and its `granted` ignores the app's own switch.
export async function readPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export async function askPermission() {
  // Android shows its dialog only once the app has a channel.
  await nameChannels();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export async function isExact() {
  return (await Notifications.getExactAlarmPermissionsAsync()).granted;
}

export async function askForExactTiming() {
  await Notifications.requestExactAlarmPermissionsAsync();
}

/** Calls back with the id of each tapped notification, the one that launched the app included. */
export function onTap(listener) {
  function take(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  const launching = Notifications.getLastNotificationResponse();
  if (launching) take(launching);
  return () => subscription.remove();
}

// The names show in the system's settings, so they follow the app's language.
async function nameChannels() {
  const { t, language } = getWords();
  if (Platform.OS !== "android" || channelLanguage === language) return;
  // eslint-disable-next-line import/namespace -- the rule cannot follow this re-export
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync("reminders", {
    name: t("reminder.channel"),
    importance: HIGH,
  });
  await Notifications.setNotificationChannelAsync("brief", {
    name: t("brief.title"),
    importance: DEFAULT,
  });
  channelLanguage = language;
}
