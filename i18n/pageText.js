// What the task and habit pages say.
import { EVERY_WEEKDAY } from "../constants/options";
import { daysBetween, weekdayBit } from "../utils/days";

const NEAR_DAYS = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

/** "8 glasses · every day", or "3 times a week · Mon, Wed, Fri". */
export function goalText(habit, week, words) {
  const { t } = words;
  const { dailyTarget, unit, goalType, weeklyTarget, weekdays } = habit;
  const isWeekly = goalType === "weekly";
  const chosenDays = week
    .filter(({ weekday }) => weekdays & weekdayBit(weekday))
    .map(({ date }) => words.weekday(date, "short"));

  return [
    unit ? `${dailyTarget} ${unit}` : dailyTarget > 1 && t("habitPage.perDay", { dailyTarget }),
    isWeekly && t("habitPage.perWeek", { count: weeklyTarget }),
    weekdays === EVERY_WEEKDAY ? !isWeekly && t("habitPage.everyDay") : chosenDays.join(", "),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** "Yesterday", "Today" or "Tomorrow", and otherwise the date. */
export function dayText(day, today, words) {
  const near = NEAR_DAYS[daysBetween(today, day)];
  return near ? words.t(`common.${near}`) : words.fullDate(day, today);
}

/** "5 of 8 · Partly done", or only the state for a day that is simply done or not. */
export function cellText({ count, target, state }, { t }) {
  const stateText = t(`dayState.${state}`);
  return target > 1 ? `${t("tile.count", { value: count, target })} · ${stateText}` : stateText;
}
