import { colors } from "../src/design";

export const SNAPSHOT_DAYS = 7;
/** What the largest iOS widget shows. */
export const SNAPSHOT_TILES = 8;

/** The only events ever stored are those of today and tomorrow, for the iOS Agenda widget. */
export const EVENT_DAYS = 2;
export const EVENTS_A_DAY = 20;
export const EVENTS_SHOWN = 3;

/** More than any widget has room for. It keeps the snapshot small whatever was typed. */
export const TITLE_LENGTH = 60;

export const THEME = {
  link: "dayboard://today",
  background: colors.background,
  surface: colors.surface,
  text: colors.text,
  secondary: colors.textSecondary,
};
