// All day arithmetic. A day is a local "YYYY-MM-DD" and a time is a wall-clock "HH:mm", so both
// compare as strings. An instant is epoch milliseconds.
import { addDays as addDaysToDate } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { getISODay } from "date-fns/getISODay";
import { lightFormat } from "date-fns/lightFormat";

const DAY_NUMBERS = Array.from({ length: 32 }, (_, number) => String(number).padStart(2, "0"));

export function dayOf(instant) {
  return formatISO(instant, { representation: "date" });
}

export function utcDayOf(instant) {
  return new Date(instant).toISOString().slice(0, 10);
}

export function timeOf(instant) {
  return lightFormat(instant, "HH:mm");
}

/** A time that daylight saving skips moves forward; one that occurs twice is the first. */
export function instantAt(day, time = "00:00") {
  const [year, month, date] = day.split("-");
  const [hour, minute] = time.split(":");
  return new Date(+year, month - 1, +date, +hour, +minute).getTime();
}

export function addDays(day, amount) {
  return dayOf(addDaysToDate(noonOf(day), amount));
}

export function daysBetween(from, to) {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}

export function daysFrom(first, length) {
  const noon = noonOf(first);
  return Array.from({ length }, (_, offset) => dayOf(addDaysToDate(noon, offset)));
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(day) {
  return getISODay(noonOf(day));
}

export function weekdayBit(weekday) {
  return 1 << (weekday - 1);
}

export function firstDayOfWeek(day, weekStart) {
  const weekday = weekdayOf(day);
  return addDays(day, weekStart === "sun" ? -(weekday % 7) : 1 - weekday);
}

/** The week that holds `day`, as seven `{ date, weekday }`. */
export function weekOf(day, weekStart) {
  return daysFrom(firstDayOfWeek(day, weekStart), 7).map((date, index) => ({
    date,
    weekday: weekStart === "sun" ? index || 7 : index + 1,
  }));
}

export function earlierDay(one, other) {
  return one < other ? one : other;
}

/**
 * Every day from `first` to `last`, as `{ date, weekday }`. It asks the calendar once a month and
 * counts in between, so years cost little.
 */
export function dayRange(first, last) {
  const days = [];
  let weekday = weekdayOf(first);

  for (let start = first; start <= last;) {
    const month = start.slice(0, 8);
    // Where the "32nd" lands in the next month gives the length of this one.
    const overflow = addDays(`${month}28`, 4);
    const end = last.startsWith(month) ? numberOf(last) : 32 - numberOf(overflow);

    for (let number = numberOf(start); number <= end; number++) {
      days.push({ date: month + DAY_NUMBERS[number], weekday });
      weekday = (weekday % 7) + 1;
    }
    start = `${overflow.slice(0, 8)}01`;
  }
  return days;
}

function numberOf(day) {
  return Number(day.slice(8));
}

// Clocks never change at noon, so whole days can be added to it safely.
function noonOf(day) {
  return instantAt(day, "12:00");
}
