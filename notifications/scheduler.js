// The scheduler on a phone. inMemory.js has the same interface, and docs/reminders.md describes it.
import { Linking, Platform } from "react-native";
import { getWords } from "../i18n";
import * as alarms from "../modules/day-board-alarm";
import { briefMornings, entryOfMorning, pendingEntries } from "./briefMornings";
import { entryId, readEntryId } from "./entryIds";
import * as system from "./systemNotifications";

const RING_SECONDS = 300;

export const scheduler = {
  rings: true,
  // iOS keeps 64 notifications. Android allows 500, but each is armed again at every launch.
  capacity: Platform.OS === "ios" ? 64 : 200,

  async schedule(at, kind, text) {
    const id = entryId(at, kind, text);
    if (kind === "alarm") await scheduleAlarm(id, at, text);
    else if (kind === "daily") await scheduleBrief(id, at, text);
    else await system.schedule({ id, at, title: text.title, body: text.body });
    return id;
  },

  cancel(id) {
    const { kind } = readEntryId(id);
    if (kind === "alarm") return alarms.cancelAlarm(id);
    return kind === "daily" ? cancelBrief(id) : system.cancel(id);
  },

  async listPending() {
    await system.rearmAfterForceStop();
    const [{ waiting }, alarmIds] = await Promise.all([
      system.listScheduled(),
      alarms.listAlarms(),
    ]);
    return [...pendingEntries(waiting), ...alarmIds];
  },

  async listDelivered() {
    const [{ late }, shown] = await Promise.all([system.listScheduled(), system.listShown()]);
    return [...late, ...shown];
  },

  dismiss: system.withdraw,
  silenceAlarms: alarms.stopRingingAlarms,

  async readAccess() {
    const [notification, exact, alarm] = await Promise.all([
      system.readPermission(),
      system.isExact(),
      alarms.canRingAlarms() ? alarms.getAlarmPermission() : "unavailable",
    ]);
    return { notification, alarm, exact };
  },
  askForNotifications: system.askPermission,
  askForAlarms: alarms.requestAlarmPermission,
  askForExactTiming: system.askForExactTiming,
  openSettings: () => Linking.openSettings(),
  onTap: system.onTap,
};

function scheduleAlarm(id, at, { about, title, body }) {
  const { t } = getWords();
  return alarms.scheduleAlarm({
    id,
    at,
    title,
    body,
    url: `dayboard://${about.kind}/${about.id}`,
    stopLabel: t("reminder.stop"),
    channelName: t("reminder.alarmChannel"),
    ringSeconds: RING_SECONDS,
  });
}

// The first morning stands for the whole entry, so it goes in last and comes out first. A brief
// that was cut off halfway then never passes for a complete one.
async function scheduleBrief(id, at, text) {
  for (const morning of briefMornings(id, at, text).reverse()) await system.schedule(morning);
}

async function cancelBrief(id) {
  const { waiting } = await system.listScheduled();
  const mornings = waiting.filter((morning) => entryOfMorning(morning) === entryOfMorning(id));
  for (const morning of mornings.sort()) await system.cancel(morning);
}
