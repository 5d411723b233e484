// An id holds all that an entry is, so any edit changes it, and a list of ids is enough to repair
// from. It also has to hold the fire time, which iOS does not give back.

export function entryId(at, kind, text) {
  return `${subjectOf(text.about)}${at}:${kind}:${hash(JSON.stringify(text))}`;
}

/** The start of every id about one item on one date. */
export function subjectOf({ kind, id, date }) {
  return `${kind}:${id}:${date}:`;
}

export function readEntryId(entry) {
  const [aboutKind, id, date, at, kind] = entry.split(":");
  const laterMorning = entry.split("#")[1];
  return { about: { kind: aboutKind, id, date }, at: Number(laterMorning || at), kind };
}

// FNV-1a
function hash(text) {
  let value = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  return (value >>> 0).toString(36);
}
