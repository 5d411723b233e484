import { getWords } from "../i18n";
import { habitColors } from "../src/design";
import { dayOf, daysBetween, daysFrom, instantAt } from "../utils/days";

const ID = "sample";
const EACH_DAY = [
  { name: "meeting", from: "10:00", until: "10:45" },
  { name: "lunch", from: "13:00", until: "14:00" },
  { name: "walk", from: "18:30", until: "19:15" },
];

export function sampleCalendar() {
  return { id: ID, title: getWords().t("sample.calendar"), color: habitColors.blue.vivid };
}

export function sampleEvents(first, last) {
  const days = daysFrom(dayOf(first), daysBetween(dayOf(first), dayOf(last)));
  return days.flatMap((day) =>
    EACH_DAY.map(({ name, from, until }) => ({
      calendarId: ID,
      title: getWords().t(`sample.${name}`),
      allDay: false,
      startDate: instantAt(day, from),
      endDate: instantAt(day, until),
    })),
  );
}
