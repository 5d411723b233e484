/** Records the id of a widget or watch check. False means it was applied before. */
export async function claimCheck(db, id) {
  const { changes } = await db.runAsync("INSERT OR IGNORE INTO appliedChecks VALUES (?)", [id]);
  return changes > 0;
}
