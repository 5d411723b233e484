import { boardStore } from "../store/boardStore";
import { listenToWatch } from "../watch/link";
import { readOutbox } from "../watch/outboxMessage";
import { takeInChecks } from "./checks";
import { reloadData } from "./commit";
import { publish } from "./publish";
import { acknowledge } from "./watchSync.ios";

/** A message from the watch can start the app with no screen. Returns the function that stops it. */
export function registerWatch() {
  return listenToWatch({ onMessage: receive, onInstalled: () => publish() });
}

async function receive(message) {
  const checks = readOutbox(message);
  if (!checks) return;

  try {
    await reloadData();
    // After Erase they are dropped, and the blank board empties the watch's outbox.
    if (boardStore.getState().data.settings.firstRunDone) await takeInChecks(checks);
  } catch (error) {
    console.warn("Saving the watch's checks failed", error);
    return;
  }
  acknowledge(checks);
  await publish();
}
