import { REMINDER_JSON } from "./reminders";
import { deleteRow, upsertRow } from "./rows";

export const HABIT_COLUMNS = [
  "id",
  "name",
  "color",
  "goalType",
  "weeklyTarget",
  "weekdays",
  "dailyTarget",
  "unit",
  "reminderId",
  "archived",
  "sortIndex",
  "startedOn",
  "pastGoals",
  "createdAt",
];
export const LOG_COLUMNS = ["habitId", "date", "count", "updatedAt"];

const ALL_TIME = { from: "0000-01-01", to: "9999-12-31" };

// Logs arrive as one JSON object a habit, which crosses to JavaScript far faster than rows do.
const SELECT_HABITS = `
  SELECT *, ${REMINDER_JSON}, (
    SELECT json_group_object(date, count) FROM habitLogs
    WHERE habitId = habits.id AND date BETWEEN ? AND ?
  ) AS counts
  FROM habits`;

/** Every habit, archived ones too, each with its counts within the range. */
export async function listHabits(db, { from, to }) {
  const rows = await db.getAllAsync(SELECT_HABITS, [from, to]);
  return rows.map(toHabit);
}

/** One habit, with its whole history unless a range is given. */
export async function findHabit(db, id, { from, to } = ALL_TIME) {
  const row = await db.getFirstAsync(`${SELECT_HABITS} WHERE id = ?`, [from, to, id]);
  return row && toHabit(row);
}

export function putHabit(db, habit) {
  return upsertRow(db, "habits", HABIT_COLUMNS, habit);
}

/** Its logs go with it. */
export function removeHabit(db, id) {
  return deleteRow(db, "habits", id);
}

export function putLog(db, log) {
  return upsertRow(db, "habitLogs", LOG_COLUMNS, log);
}

function toHabit(row) {
  return {
    ...row,
    archived: row.archived === 1,
    pastGoals: JSON.parse(row.pastGoals),
    reminder: JSON.parse(row.reminder),
    counts: JSON.parse(row.counts),
  };
}
