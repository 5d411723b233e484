import { migrate } from "./migrations";

/** Call it inside a transaction. It leaves the tables of a fresh install. */
export async function recreateTables(db) {
  // Newest first, so that no table goes before one that refers to it.
  const tables = await db.getAllAsync(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid DESC",
  );
  for (const { name } of tables) await db.execAsync(`DROP TABLE ${name}`);
  await migrate(db, 0);
}

/** Deleted rows stay readable in the file's free pages and in its log, until this rewrites both. */
export async function scrubFile(db) {
  await db.execAsync("VACUUM");
  await emptyWriteLog(db);
}

/** The write-ahead log otherwise stays as large as the largest transaction. */
export function emptyWriteLog(db) {
  return db.execAsync("PRAGMA wal_checkpoint(TRUNCATE)");
}
