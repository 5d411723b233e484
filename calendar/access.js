import { getCalendarPermissions, requestCalendarPermissions } from "expo-calendar";

export async function hasAccess() {
  return (await getCalendarPermissions()).granted;
}

export async function askAccess() {
  const { granted, canAskAgain } = await getCalendarPermissions();
  if (granted) return "granted";
  if (!canAskAgain) return "blocked";
  return (await requestCalendarPermissions()).granted ? "granted" : "denied";
}
