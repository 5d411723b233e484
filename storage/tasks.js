import { REMINDER_JSON } from "./reminders";
import { deleteRow, upsertRow } from "./rows";

export const TASK_COLUMNS = [
  "id",
  "title",
  "notes",
  "dueDate",
  "dueTime",
  "completedAt",
  "completedOn",
  "sortIndex",
  "reminderId",
  "createdAt",
  "updatedAt",
];

const SELECT_TASKS = `SELECT *, ${REMINDER_JSON} FROM tasks`;

/** Every open task, and those completed within the range. */
export async function listTasks(db, { from, to }) {
  const rows = await db.getAllAsync(
    `${SELECT_TASKS} WHERE completedOn IS NULL
     UNION ALL ${SELECT_TASKS} WHERE completedOn BETWEEN ? AND ?`,
    [from, to],
  );
  return rows.map(toTask);
}

export async function findTask(db, id) {
  const row = await db.getFirstAsync(`${SELECT_TASKS} WHERE id = ?`, [id]);
  return row && toTask(row);
}

export function putTask(db, task) {
  return upsertRow(db, "tasks", TASK_COLUMNS, task);
}

export function removeTask(db, id) {
  return deleteRow(db, "tasks", id);
}

function toTask(row) {
  return { ...row, reminder: JSON.parse(row.reminder) };
}
