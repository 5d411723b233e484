import { deleteRow, upsertRow } from "./rows";

export const REMINDER_COLUMNS = ["id", "kind", "offsetMin", "timeOfDay", "enabled"];

/** A select expression that gives a task's or habit's reminder as JSON. */
export const REMINDER_JSON = `(
  SELECT json_object('id', id, 'kind', kind, 'offsetMin', offsetMin, 'timeOfDay', timeOfDay,
    'enabled', json(iif(enabled, 'true', 'false')))
  FROM reminders WHERE reminders.id = reminderId
) AS reminder`;

export function putReminder(db, reminder) {
  return upsertRow(db, "reminders", REMINDER_COLUMNS, reminder);
}

export function removeReminder(db, id) {
  return deleteRow(db, "reminders", id);
}
