// Every state that a widget can be in, reached through the database and the publishing step.
import { refresh } from "../../actions/refresh";
import { withDatabase } from "../../storage/database";
import { putSettings } from "../../storage/settings";
import { setClock, TODAY } from "../clock";
import { aHabit, aTask } from "../records";
import { seed, seedCalendar } from "../seed";
import { failNext } from "../sqlite";

const NAMES = {
  en: {
    tasks: ["Renew passport", "Send the signed lease to the agency", "Pay the electricity bill"],
    habits: ["Water", "Run", "Read", "Piano", "Meditate"],
    events: ["Design review", "Lunch at the market", "Train home"],
  },
  tr: {
    tasks: ["Pasaportu yenile", "Kira sözleşmesini gönder", "Elektrik faturasını öde"],
    habits: ["Su", "Koşu", "Okuma", "Piyano", "Meditasyon"],
    events: ["Tasarım toplantısı", "Çarşıda öğle yemeği", "Eve dönüş treni"],
  },
};

const CALENDARS = [
  { id: "work", title: "Work", color: "#5AA9FF" },
  { id: "friends", title: "Friends", color: "#5CCB8A" },
  { id: "travel", title: "Travel", color: "#F28B82" },
];

/** Each takes the language, and leaves the data and the clock as the widget will find them. */
export const SCENES = {
  async day(language) {
    await openWith(language, sampleItems(language), sampleEvents(language));
  },
  async "nearly-done"(language) {
    const { tasks, habits } = sampleItems(language);
    const items = { tasks: tasks.slice(2), habits: [habits[0], habits[4]] };
    await openWith(language, items, sampleEvents(language).slice(2));
  },
  async "all-done"(language) {
    const { tasks, habits } = sampleItems(language);
    await openWith(
      language,
      { tasks: tasks.slice(2), habits: habits.slice(4) },
      sampleEvents(language),
    );
    setClock(`${TODAY}T21:00`);
  },
  async empty(language) {
    await openWith(language, {}, []);
  },
  async "not-connected"(language) {
    await openWith(language, sampleItems(language), null);
  },
  async "third-day"(language) {
    await SCENES.day(language);
    setClock("2027-01-08T09:00");
  },
  // An iOS widget has run out by now. An Android one never does, unless the data is unreadable.
  async "run-out"(language) {
    await SCENES.day(language);
    setClock("2027-01-16T09:00");
    failNext(/FROM settings/);
  },
  async "never-opened"(language) {
    await withDatabase((db) => putSettings(db, { language }));
    await refresh();
  },
};

/** Six open tiles and two done ones. */
export function sampleItems(language = "en") {
  const { tasks, habits } = NAMES[language];
  const counts = (...week) =>
    Object.fromEntries(week.map((count, day) => [`2027-01-0${4 + day}`, count]));
  const habit = (index, id, sortIndex, fields) =>
    aHabit({ id, name: habits[index], sortIndex, ...fields });
  return {
    tasks: [
      aTask({ id: "passport", title: tasks[0], dueDate: "2027-01-04", sortIndex: 0 }),
      aTask({ id: "lease", title: tasks[1], dueTime: "15:00", sortIndex: 3 }),
      aTask({ id: "bill", title: tasks[2], completedOn: TODAY, sortIndex: 7 }),
    ],
    habits: [
      habit(0, "water", 1, { dailyTarget: 8, counts: counts(8, 4, 5) }),
      habit(1, "run", 2, {
        color: "orange",
        goalType: "weekly",
        weeklyTarget: 3,
        counts: counts(1, 1),
      }),
      habit(2, "read", 4, { color: "green", counts: counts(1, 0) }),
      habit(3, "piano", 5, {
        color: "rose",
        dailyTarget: 2,
        weekdays: 21,
        counts: counts(2, 0, 1),
      }),
      habit(4, "meditate", 6, { color: "violet", counts: counts(1, 1, 1) }),
    ],
  };
}

export function sampleEvents(language = "en") {
  const times = ["10:00 10:45", "13:00 14:00", "18:30 19:20"].map((span) => span.split(" "));
  return NAMES[language].events.map((title, index) => ({
    title,
    calendarId: CALENDARS[index].id,
    start: `${TODAY}T${times[index][0]}`,
    end: `${TODAY}T${times[index][1]}`,
  }));
}

export async function seedSampleCalendars(events = sampleEvents()) {
  await seedCalendar(events);
  globalThis.calendarStandIn.calendars = CALENDARS;
}

async function openWith(language, items, events) {
  await seed({ ...items, settings: { language } });
  if (events) await seedSampleCalendars(events);
  await refresh();
}
