function load(native) {
  let system;
  jest.isolateModules(() => {
    jest.doMock("expo", () => ({ requireOptionalNativeModule: () => native }));
    system = require("../../modules/day-board-system");
  });
  return system;
}

test("without the module, every call is harmless", async () => {
  const system = load(null);
  expect(system.hasSystemModule).toBe(false);
  expect(system.onCalendarChange(jest.fn())()).toBeUndefined();
  expect(system.onClockChange(jest.fn())()).toBeUndefined();
  expect(system.scheduleWidgetRedraw(1)).toBeUndefined();
  await expect(system.keepOutOfBackup()).resolves.toBeUndefined();
});

test.each([
  ["onCalendarChange", "calendarChange"],
  ["onClockChange", "clockChange"],
])("%s calls back with no argument until it is unsubscribed", (name, event) => {
  const remove = jest.fn();
  const addListener = jest.fn(() => ({ remove }));
  const listener = jest.fn();
  const unsubscribe = load({ addListener })[name](listener);

  const [[subscribed, emit]] = addListener.mock.calls;
  emit({});
  expect(subscribed).toBe(event);
  expect(listener.mock.calls).toEqual([[]]);
  expect(remove).not.toHaveBeenCalled();
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});

test("each platform gets its own call and skips the other's", async () => {
  const android = { scheduleWidgetRedraw: jest.fn() };
  const ios = { keepOutOfBackup: jest.fn() };
  for (const system of [load(android), load(ios)]) {
    expect(system.hasSystemModule).toBe(true);
    system.scheduleWidgetRedraw(1234);
    await system.keepOutOfBackup();
  }
  expect(android.scheduleWidgetRedraw.mock.calls).toEqual([[1234]]);
  expect(ios.keepOutOfBackup).toHaveBeenCalledTimes(1);
});

test("before a clock change is reported, Hermes is made to drop every offset it has cached", () => {
  const HERMES = { periodsKept: 32, periodGapMs: 19 * 86_400_000, lastMs: 2 ** 31 * 1000 };
  const lookup = jest.spyOn(Date.prototype, "getTimezoneOffset");
  const addListener = jest.fn();
  let instants;
  load({ addListener }).onClockChange(() => (instants = lookup.mock.contexts.map(Number)));
  addListener.mock.calls[0][1]();
  lookup.mockRestore();

  const gaps = instants.slice(1).map((instant, index) => instant - instants[index]);
  expect(instants.length).toBeGreaterThanOrEqual(2 * HERMES.periodsKept);
  expect(Math.min(...gaps)).toBeGreaterThan(HERMES.periodGapMs);
  expect(instants.at(-1)).toBeLessThan(HERMES.lastMs);
});
