export function eventTitle({ title }, { t }) {
  return title ?? t("events.untitled");
}

export function eventTime({ from, until, startsAt, endsAt }, { t, time }) {
  if (from && until) return startsAt === endsAt ? time(from) : `${time(from)}–${time(until)}`;
  if (from) return t("events.from", { time: time(from) });
  return until ? t("events.until", { time: time(until) }) : t("events.allDay");
}
