import { addDays, weekdayOf } from "./days";

const DAY_NUMBERS = Array.from({ length: 32 }, (_, number) => String(number).padStart(2, "0"));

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
