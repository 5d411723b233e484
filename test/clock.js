export const HOME_ZONE = "Europe/Istanbul";
export const TODAY = "2027-01-06";

export function setZone(zone) {
  globalThis.setProcessZone(zone);
}

/** Takes a local time, such as "2027-01-06T09:00". */
export function setClock(localTime) {
  jest.setSystemTime(new Date(localTime));
}
