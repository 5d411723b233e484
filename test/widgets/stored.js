// What the database holds, read behind the app's back.
import { TODAY } from "../clock";
import { query } from "../sqlite";

export function storedCount(habitId, date = TODAY) {
  const sql = "SELECT count FROM habitLogs WHERE habitId = ? AND date = ?";
  return query(sql, [habitId, date])[0]?.count ?? 0;
}

export function storedCompletion(taskId) {
  return query("SELECT completedOn FROM tasks WHERE id = ?", [taskId])[0].completedOn;
}
