// The phone's end of WatchConnectivity. Only iOS files import it.
import { TurboModuleRegistry } from "react-native";

/** Each callback may fire late, twice or out of order. Returns the function that stops them. */
export function listenToWatch({ onMessage, onInstalled }) {
  const events = library()?.watchEvents;
  const stops = [
    events?.on("user-info", (messages) => messages.forEach((message) => onMessage(message))),
    events?.on("message", (message) => onMessage(message)),
    events?.on("installed", () => onInstalled()),
  ];
  return () => stops.forEach((stop) => stop?.());
}

export async function hasWatchApp() {
  return (await library()?.getIsWatchAppInstalled()) ?? false;
}

/** The system keeps only the latest, and delivers it when it can. */
export function sendToWatch(message) {
  library().updateApplicationContext(message);
}

// A build can leave the native side out, and the library throws if it is loaded without it.
function library() {
  if (!TurboModuleRegistry.get("WatchConnectivity")) return null;
  return require("react-native-watch-connectivity");
}
