import { listCalendars } from "../calendar";
import { changeSettings } from "./settings";

/** The device's calendars, or null without access. */
export function loadCalendars() {
  return listCalendars();
}

/** Only this calendar's id is stored, so one that is away for a while keeps its choice. */
export function setCalendarVisible(id, visible) {
  return changeSettings(({ settings }) => {
    const othersIn = (ids) => ids.filter((other) => other !== id);
    return {
      knownCalendarIds: [...othersIn(settings.knownCalendarIds), id],
      visibleCalendarIds: [...othersIn(settings.visibleCalendarIds), ...(visible ? [id] : [])],
    };
  });
}
