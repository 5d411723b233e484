import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { selectDay } from "../../actions/board";
import { habitColors } from "../../src/design";
import { openApp, press, pressButton, settle, tileOrder } from "../../test/app";
import { TODAY } from "../../test/clock";
import { save, type } from "../../test/forms";
import { aHabit } from "../../test/records";
import { seed } from "../../test/seed";
import { query, statements } from "../../test/sqlite";

const habits = () => query("SELECT * FROM habits");

async function openNew({ day, ...records } = {}) {
  await seed(records);
  await openApp();
  if (day) await act(async () => selectDay(day));
  await press("add");
  await press("kind-habit");
  await type("name", "Water");
}

async function toggleWeekdays(weekdays) {
  for (const weekday of weekdays) await press(`weekday-${weekday}`);
}

test("a name is enough for a daily habit", async () => {
  await openNew();
  await save();

  expect(habits()).toMatchObject([
    { goalType: "daily", weeklyTarget: null, weekdays: 127, dailyTarget: 1, startedOn: TODAY },
  ]);
  expect(tileOrder()).toEqual([habits()[0].id]);
});

test("every field is saved as entered, starting on the board's day", async () => {
  await openNew({ day: "2027-01-04" });
  await press("color-rose");
  await press("goalType-weekly");
  await pressButton("Times a week: one fewer");
  await toggleWeekdays([2, 4, 6, 7]);
  await type("dailyTarget", "7");
  await pressButton("Count a day: one more");
  await type("unit", " glasses ");
  await save();

  expect(habits()).toMatchObject([
    {
      name: "Water",
      color: "rose",
      goalType: "weekly",
      weeklyTarget: 2,
      weekdays: 1 + 4 + 16,
      dailyTarget: 8,
      unit: "glasses",
      startedOn: "2027-01-04",
    },
  ]);
});

test("the colour on offer is one that is used least", async () => {
  const taken = Object.keys(habitColors).filter((color) => color !== "lime");
  await openNew({ habits: taken.map((color) => aHabit({ id: color, color })) });

  expect(screen.getByTestId("color-lime")).toBeChecked();
});

test("the weekdays follow the week's start", async () => {
  await openNew({ settings: { weekStart: "sun" } });

  expect(screen.getAllByTestId(/^weekday-/)[0]).toHaveAccessibleName("Sunday");
});

test.each([
  ["name", "", "Enter a name."],
  ["name", "x".repeat(61), "A name can be up to 60 characters."],
  ["unit", "x".repeat(21), "A unit can be up to 20 characters."],
  ...["", "0", "51", "2.5", "1e1"].map((text) => ["dailyTarget", text, /from 1 to 50/]),
  ["weeklyTarget", "8", /from 1 to 7/],
])("%s of %j is refused", async (name, text, message) => {
  await openNew();
  await press("goalType-weekly");
  await type(name, text);
  await save();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(habits()).toEqual([]);
});

test("no weekdays at all is refused", async () => {
  await openNew();
  await toggleWeekdays([1, 2, 3, 4, 5, 6, 7]);
  await save();

  expect(screen.getByText("Choose at least one day of the week.")).toBeOnTheScreen();
  expect(screen.getByText(/Not saved yet/)).toBeOnTheScreen();
  expect(habits()).toEqual([]);
});

test("a weekly target above the days chosen is refused, until either gives way", async () => {
  await openNew();
  await press("goalType-weekly");
  await toggleWeekdays([1, 2, 3, 4, 5]);
  await save();
  expect(screen.getByText(/more times a week than the days/)).toBeOnTheScreen();

  await toggleWeekdays([1]);
  expect(screen.queryByText(/more times a week|Not saved yet/)).toBeNull();

  await type("weeklyTarget", "7");
  await press("goalType-daily");
  await save();
  expect(habits()).toMatchObject([{ goalType: "daily", weeklyTarget: null }]);
});

test("a double tap on Save writes once and goes back one screen", async () => {
  await seed({ habits: [aHabit()] });
  await openApp();
  await act(async () => router.push("/settings"));
  await act(async () => router.push("/habit/habit/edit"));
  await type("name", "Renamed");
  statements.length = 0;

  const button = screen.getByTestId("save");
  await fireEvent.press(button);
  await fireEvent.press(button);
  await settle();

  expect(statements.filter((sql) => sql.includes("INSERT INTO habits"))).toHaveLength(1);
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("a changed goal applies from today", async () => {
  await seed({ habits: [aHabit({ dailyTarget: 3 })] });
  await openApp("/habit/habit/edit");
  await type("dailyTarget", "5");
  await save();

  expect(habits()[0].dailyTarget).toBe(5);
  expect(JSON.parse(habits()[0].pastGoals)).toMatchObject([
    { until: "2027-01-05", dailyTarget: 3 },
  ]);
});

test("Archive takes it off the board and keeps its history", async () => {
  await seed({ habits: [aHabit({ counts: { "2027-01-05": 1 } })] });
  await openApp("/habit/habit/edit");
  await press("form-archive");
  await press("confirm");
  await settle();

  expect(screen.getByText("Nothing on today")).toBeOnTheScreen();
  expect(habits()).toMatchObject([{ archived: 1 }]);
  expect(query("SELECT * FROM habitLogs")).toHaveLength(1);
});
