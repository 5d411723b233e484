// With the app closed an iOS widget can only replay its timeline, so each future state is an entry.
import { instantAt } from "../../utils/days";
import { agendaAt, endOf, eventEnds } from "../agenda";
import { THEME } from "../options";

export function tilesTimeline(snapshot) {
  const { days, labels, notice, palettes } = snapshot;
  const entries = days.map(({ date, headings, week, open, total, tiles }) =>
    entry(instantAt(date), {
      day: { date, headings, week, open, total, tiles },
      labels,
      notice,
      palettes: Object.fromEntries(tiles.map(({ palette }) => [palette, palettes[palette]])),
    }),
  );
  return [...entries, lastEntry(snapshot)];
}

export function agendaTimeline(snapshot) {
  const entries = snapshot.days.flatMap((day) =>
    [instantAt(day.date), ...eventEnds(day)].map((at) =>
      entry(at, { day: agendaAt(snapshot, day, at) }),
    ),
  );
  return [...entries, lastEntry(snapshot)];
}

// The last entry stays up for good, so it is never a day.
function lastEntry({ days, notice }) {
  return entry(days.length > 0 ? endOf(days.at(-1)) : Date.now(), { notice });
}

function entry(at, props) {
  return { date: new Date(at), props: { theme: THEME, ...props } };
}
