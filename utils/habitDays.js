// How a habit stands on a day. A habit carries `counts`, its logs as { date: count }.
// A `day` here is one of the `{ date, weekday }` that weekOf returns.
import { weekdayBit } from "./days";
import { goalOn } from "./goals";

export function countOn(habit, date) {
  return habit.counts[date] ?? 0;
}

export function isDoneOn(habit, date) {
  return countOn(habit, date) >= goalOn(habit, date).dailyTarget;
}

/** Started, not archived, and one of its weekdays. */
export function isActiveOn(habit, { date, weekday }) {
  const goal = goalOn(habit, date);
  return date >= habit.startedOn && !goal.archived && (goal.weekdays & weekdayBit(weekday)) !== 0;
}

export function doneDaysIn(habit, week) {
  return week.filter(({ date }) => isDoneOn(habit, date)).length;
}

/** Active, and for a weekly goal still short of the week's target. */
export function isDueOn(habit, day, week) {
  const goal = goalOn(habit, day.date);
  const weekIsMet = goal.goalType === "weekly" && doneDaysIn(habit, week) >= goal.weeklyTarget;
  return isActiveOn(habit, day) && !weekIsMet;
}

/** One of "done", "partial", "rest" (not due), "missed", "open" (today) and "future". */
export function dayState(habit, day, today) {
  if (isDoneOn(habit, day.date)) return "done";
  if (countOn(habit, day.date) > 0) return "partial";
  if (!isActiveOn(habit, day)) return "rest";
  if (day.date === today) return "open";
  return day.date < today ? "missed" : "future";
}
