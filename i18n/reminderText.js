// What reminders say: on the screens, and in the notifications themselves.

/** "Off", "Notification, 10 minutes before", or for a habit "Alarm at 18:00". */
export function reminderSummary(reminder, words) {
  const { t } = words;
  if (!reminder?.enabled) return t("reminder.off");

  const { offsetMin, timeOfDay } = reminder;
  const key = `${offsetMin ? "before" : "at"}${timeOfDay ? "TimeOfDay" : "Due"}`;
  return t(`reminder.summary.${key}`, {
    kind: t(`reminder.${reminder.kind}`),
    minutes: offsetMin,
    time: timeOfDay && words.time(timeOfDay),
  });
}

export function offsetText(minutes, { t }) {
  return minutes === 0 ? t("reminder.atTime") : t("reminder.minutesBefore", { minutes });
}

/** It leaves out a habit's count, so that a check short of the target reschedules nothing. */
export function occurrenceBody({ about, time }, words) {
  return words.t(`reminder.body.${about.kind}`, { time: words.time(time) });
}

/** "3 events · 2 tasks · 4 habits", without the parts that are zero or unknown. */
export function briefBody(counts, { t }) {
  const parts = ["events", "tasks", "habits"]
    .filter((name) => counts[name] > 0)
    .map((name) => t(`brief.${name}`, { count: counts[name] }));
  return parts.length > 0 ? parts.join(" · ") : t("brief.empty");
}
