import { act, screen } from "expo-router/testing-library";
import { takeInChecks } from "../../actions/checks";
import { deleteItem } from "../../actions/items";
import { openApp, press, setAppState, settle, wait } from "../../test/app";
import { setClock, TODAY } from "../../test/clock";
import { aHabit, aTask } from "../../test/records";
import { restartApp } from "../../test/restart";
import { seed } from "../../test/seed";

const NEITHER = [false, false];
const BOTH = [true, true];
const FROM_WIDGET = ["task", "habit"].map((itemId) => ({
  id: itemId,
  itemId,
  date: TODAY,
  count: 1,
}));

const showing = () => ["all-done", "confetti"].map((id) => screen.queryByTestId(id) !== null);

beforeEach(() => seed({ tasks: [aTask()], habits: [aHabit()] }));

test("acceptance 4: the banner and confetti appear exactly once", async () => {
  await openApp();
  await press("check-task");
  expect(showing()).toEqual(NEITHER);

  await press("check-habit");
  await settle();
  expect(showing()).toEqual(BOTH);

  await press("check-habit");
  expect(showing()).toEqual(NEITHER);
  await press("check-habit");
  await settle();
  expect(showing()).toEqual(NEITHER);
  expect(screen.getByTestId("board-date")).toHaveTextContent(/everything done/);
});

test("deleting the last open tile is no completion", async () => {
  await openApp();
  await press("check-habit");
  await act(() => deleteItem("task"));
  await settle();
  expect(showing()).toEqual(NEITHER);
});

test("a day finished outside the app celebrates on return, then stops", async () => {
  await openApp();
  await setAppState("background");
  await act(() => takeInChecks(FROM_WIDGET));
  await settle();
  expect(showing()).toEqual(NEITHER);

  await setAppState("active");
  expect(showing()).toEqual(BOTH);
  await wait(5000);
  expect(showing()).toEqual(NEITHER);
});

test.each([
  ["that day", `${TODAY}T22:00`, BOTH],
  ["the next day", "2027-01-07T08:00", NEITHER],
])("finished with the app closed, and opened %s", async (_, clock, expected) => {
  await takeInChecks(FROM_WIDGET);
  await restartApp();
  setClock(clock);
  await openApp();
  expect(showing()).toEqual(expected);
});
