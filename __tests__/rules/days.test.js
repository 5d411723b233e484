import * as fc from "fast-check";
import { setZone } from "../../test/clock";
import {
  addDays,
  dayOf,
  daysBetween,
  daysFrom,
  firstDayOfWeek,
  instantAt,
  timeOf,
  weekdayOf,
  weekOf,
} from "../../utils/days";

const DAY_MS = 86_400_000;
// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const ZONES = [
  "Europe/Istanbul",
  "Europe/Berlin",
  "America/Los_Angeles",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

test.each([
  ["America/Los_Angeles", "2027-01-07T04:25:00Z", "2027-01-06", "20:25"],
  ["Europe/Istanbul", "2027-01-05T21:30:00Z", "2027-01-06", "00:30"],
  ["Europe/Berlin", "2027-03-28T22:30:00Z", "2027-03-29", "00:30"],
])("in %s, %s is on its own local date", (zone, instant, day, time) => {
  setZone(zone);
  expect([dayOf(Date.parse(instant)), timeOf(Date.parse(instant))]).toEqual([day, time]);
});

test("the 23-hour day is yesterday on the morning after it", () => {
  setZone("Europe/Berlin");
  expect(addDays("2027-03-29", -1)).toBe("2027-03-28");
  expect(instantAt("2027-03-29") - instantAt("2027-03-28")).toBe(23 * 3_600_000);
});

test("a skipped time moves forward, and a repeated one is the first", () => {
  setZone("Europe/Berlin");
  expect(timeOf(instantAt("2027-03-28", "02:30"))).toBe("03:30");
  expect(instantAt("2027-10-31", "02:30")).toBe(Date.parse("2027-10-31T00:30:00Z"));
});

test("a Sunday ends a Monday week and begins a Sunday week", () => {
  expect(firstDayOfWeek("2027-01-10", "mon")).toBe("2027-01-04");
  expect(firstDayOfWeek("2027-01-10", "sun")).toBe("2027-01-10");
});

test.each(ZONES)("in %s, day arithmetic agrees with counting in UTC", (zone) => {
  setZone(zone);
  const utcDay = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);
  const first = Date.parse("2027-01-01") / DAY_MS;
  expect(daysFrom("2027-01-01", 366)).toEqual(
    Array.from({ length: 366 }, (_, n) => utcDay(first + n)),
  );

  const property = fc.property(
    fc.integer({ min: first, max: first + 730 }),
    fc.integer({ min: -400, max: 400 }),
    fc.constantFrom("mon", "sun"),
    (number, offset, weekStart) => {
      const day = utcDay(number);
      expect(addDays(day, offset)).toBe(utcDay(number + offset));
      expect(daysBetween(day, utcDay(number + offset))).toBe(offset);
      expect(dayOf(instantAt(day))).toBe(day);
      expect(weekOf(day, weekStart)).toContainEqual({ date: day, weekday: weekdayOf(day) });
      expect(weekdayOf(day)).toBe(new Date(number * DAY_MS).getUTCDay() || 7);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 150 });
});
