import { BOARD_REACH_DAYS, REMINDER_DAYS } from "../constants/limits";
import { addDays } from "../utils/days";
import { listHabits } from "./habits";
import { readSettings } from "./settings";
import { listTasks } from "./tasks";

const REST_OF_WEEK = 6;

/** All that the board, reminders and widgets need: whole weeks around today, and no history. */
export async function readBoardData(db, today) {
  const range = {
    from: addDays(today, -BOARD_REACH_DAYS - REST_OF_WEEK),
    to: addDays(today, REMINDER_DAYS + REST_OF_WEEK),
  };
  const [settings, tasks, habits] = await Promise.all([
    readSettings(db),
    listTasks(db, range),
    listHabits(db, range),
  ]);
  return { today, settings, tasks, habits };
}
