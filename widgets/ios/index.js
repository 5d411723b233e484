import { randomUUID } from "expo-crypto";
import isEqual from "fast-deep-equal";
import agendaWidget from "./AgendaWidget";
import tilesWidget from "./TilesWidget";
import { agendaTimeline, tilesTimeline } from "./timelines";

/** The `{ id, itemId, date, count }` of each tap in the timeline, earliest day first. */
export async function readWaitingChecks() {
  return checksIn(await tilesWidget.getTimeline());
}

export async function showAgenda(snapshot) {
  const entries = agendaTimeline(snapshot);
  if (!isEqual(await agendaWidget.getTimeline(), entries)) agendaWidget.updateTimeline(entries);
}

/**
 * Replacing the timeline erases its taps. So it is read again at the last moment, and if it holds
 * one that `mayErase` refuses, it is left alone and this resolves to false.
 */
export async function showTiles(snapshot, mayErase) {
  const entries = tilesTimeline(snapshot);
  const stamp = randomUUID();
  const stamped = entries.map(({ date, props }) => ({ date, props: { ...props, stamp } }));

  const stored = await tilesWidget.getTimeline();
  if (!checksIn(stored).every(mayErase)) return false;
  // iOS rations reloads, and a write that is never made can lose no tap.
  if (!isEqual(stored.map(withoutStamp), entries)) tilesWidget.updateTimeline(stamped);
  return true;
}

// A tap is repeated in each later entry, under a key that starts with its date. See tapParts.
function checksIn(timeline) {
  const merged = Object.assign({}, ...timeline.map(({ props }) => props));
  const keys = Object.keys(merged).filter((key) => key.startsWith("tap/"));
  return keys.sort().map((key) => merged[key]);
}

function withoutStamp({ date, props: { stamp, ...props } }) {
  return { date, props };
}
