import { EntityTypes, getCalendars, listEvents } from "expo-calendar";
import { Linking, Platform } from "react-native";
import { askAccess, hasAccess } from "./access";

export const device = {
  os: Platform.OS,
  hasAccess,
  askAccess,
  openSettings: () => Linking.openSettings(),

  async listCalendars() {
    // With no entity type, iOS would demand access to Reminders as well.
    const calendars = await getCalendars(EntityTypes.EVENT);
    // Android gives no events for a calendar that is hidden in the phone's own calendar app.
    return calendars
      .filter(({ isVisible }) => isVisible !== false)
      .map(({ id, title, color }) => ({ id, title, color }));
  },

  async listEvents(calendarIds, from, to) {
    // Events are native objects, so each field is read once.
    const events = await listEvents(calendarIds, from, to);
    return events.map(({ calendarId, title, startDate, endDate, allDay, status }) => ({
      calendarId,
      title,
      startDate,
      endDate,
      allDay,
      status,
    }));
  },
};
