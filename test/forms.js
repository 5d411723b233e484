// Fills in the item forms.
import { fireEvent, screen } from "expo-router/testing-library";
import { press, settle, wait } from "./app";

export async function type(name, text) {
  await fireEvent.changeText(screen.getByTestId(`field-${name}`), text);
  await wait();
}

/** Opens the system's picker, chooses a "YYYY-MM-DD" or an "HH:mm" in it, and closes it. */
export async function pick(name, value) {
  const timestamp = Date.parse(value.includes(":") ? `2000-01-01T${value}:00Z` : `${value}T12:00Z`);
  await press(`field-${name}`);
  await fireEvent(screen.getByTestId("picker"), "change", { nativeEvent: { timestamp } });
  await press(`field-${name}`);
}

export async function setReminder(kind, { offsetMin, timeOfDay } = {}) {
  await press("field-reminder");
  await press(`reminderKind-${kind}`);
  if (timeOfDay) await pick("timeOfDay", timeOfDay);
  if (offsetMin !== undefined) await press(`offsetMin-${offsetMin}`);
  await press("reminder-done");
}

/** Saves, and waits until it is published. */
export async function save() {
  await press("save");
  await settle();
}
