import { DEFAULT_SETTINGS } from "../constants/options";
import { upsertRow } from "./rows";

export async function readSettings(db) {
  const rows = await db.getAllAsync("SELECT name, value FROM settings");
  const stored = rows.map(({ name, value }) => [name, JSON.parse(value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(stored) };
}

export async function putSettings(db, changes) {
  for (const [name, value] of Object.entries(changes)) {
    await upsertRow(db, "settings", ["name", "value"], { name, value: JSON.stringify(value) });
  }
}
