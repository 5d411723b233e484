// expo-calendar's own permission calls demand write access too, which the app never has.
import { PermissionsAndroid } from "react-native";

const READ_CALENDAR = "android.permission.READ_CALENDAR";

export function hasAccess() {
  return PermissionsAndroid.check(READ_CALENDAR);
}

export async function askAccess() {
  const answer = await PermissionsAndroid.request(READ_CALENDAR);
  return answer === "never_ask_again" ? "blocked" : answer;
}
