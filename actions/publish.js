// The one step that brings reminders, widgets and the watch up to date with the data.
import { PUBLISH_DELAY_MS } from "../constants/timing";
import { boardStore } from "../store/boardStore";
import { syncReminders } from "./reminderSync";
import { syncWatch } from "./watchSync";
import { syncWidgets, takeInWidgetChecks } from "./widgetSync";

let timer = null;
let running = Promise.resolve();
let waiting = null;

export function publishSoon() {
  clearTimeout(timer);
  timer = setTimeout(publish, PUBLISH_DELAY_MS);
}

/** Runs never overlap, and all requests made during one share the next. It never rejects. */
export function publish() {
  clearTimeout(timer);
  waiting ??= running.then(() => {
    waiting = null;
    return publishAll();
  });
  running = waiting;
  return running;
}

async function publishAll() {
  if (!boardStore.getState().data) return;

  // Publishing replaces the iOS widget's timeline, and with it any checks still waiting there.
  const widgetIsClear = await succeeds(takeInWidgetChecks);
  const { data } = boardStore.getState();
  await Promise.all([
    succeeds(() => syncReminders(data)),
    widgetIsClear && succeeds(() => syncWidgets(data)),
    succeeds(() => syncWatch(data)),
  ]);
}

// One failure stops nothing else, and the next run repairs it.
async function succeeds(step) {
  try {
    await step();
    return true;
  } catch (error) {
    console.warn("Publishing failed", error);
    return false;
  }
}
