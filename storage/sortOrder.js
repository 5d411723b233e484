/** Takes `{ id, sortIndex }` for any mix of tasks and habits. */
export async function putSortIndexes(db, positions) {
  for (const table of ["tasks", "habits"]) {
    await db.runAsync(
      `UPDATE ${table} SET sortIndex = moved.value ->> 'sortIndex'
       FROM json_each(?) AS moved WHERE ${table}.id = moved.value ->> 'id'`,
      [JSON.stringify(positions)],
    );
  }
}
