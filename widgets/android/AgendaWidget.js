"use no memo";
import { FlexWidget, SvgWidget } from "react-native-android-widget";
import { radius } from "../../src/design";
import { agendaAt } from "../agenda";
import { THEME } from "../options";
import { calendarSvg, tickSvg } from "./drawings";
import { GAP } from "./geometry";
import { Header, Line, Message, SHARE_OF_COLUMN, SHARE_OF_ROW, Surface, times } from "./parts";

const CARD = {
  paddingHorizontal: 10,
  borderRadius: radius.control,
  backgroundColor: THEME.surface,
};

export default function AgendaWidget({ snapshot, day, geometry, now }) {
  const agenda = agendaAt(snapshot, day, now, geometry.rows);
  const { headings, tally, events, more, message } = agenda;
  const spoken = [
    headings.long,
    [tally.count, tally.caption].join(" ").trim(),
    ...events.flatMap(({ title, time }) => [title, time]),
    more,
    message,
  ];
  const list = message ? (
    <Message svg={calendarSvg(THEME.secondary)} text={message} geometry={geometry} />
  ) : (
    <EventList events={events} geometry={geometry} />
  );

  if (geometry.isWide) {
    return (
      <Surface spoken={spoken} style={{ flexDirection: "row", flexGap: GAP }}>
        <Side agenda={agenda} geometry={geometry} />
        <FlexWidget style={SHARE_OF_ROW}>{list}</FlexWidget>
      </Surface>
    );
  }
  return (
    <Surface spoken={spoken}>
      {geometry.headerHeight > 0 && (
        <Header title={headings.short} summary={tally.brief} geometry={geometry} />
      )}
      {list}
    </Surface>
  );
}

function Side({ agenda: { headings, tally, more }, geometry: { scale, sideWidth } }) {
  const quiet = { kind: "detail", scale, color: THEME.secondary };
  const tick = tickSvg(THEME.secondary, THEME.background);
  return (
    <FlexWidget style={{ width: sideWidth, height: "match_parent", paddingLeft: 2 }}>
      <Line text={headings.medium} kind="heading" scale={scale} />
      {more !== "" && <Line text={more} {...quiet} />}
      <FlexWidget style={SHARE_OF_COLUMN} />
      {tally.count && (
        <Line text={tally.count} kind="number" scale={scale} style={{ marginBottom: -6 * scale }} />
      )}
      {tally.allDone && <SvgWidget svg={tick} style={{ width: 32, height: 32, marginBottom: 6 }} />}
      <Line text={tally.caption} {...quiet} />
    </FlexWidget>
  );
}

function EventList({ events, geometry: { scale, rows, isWide } }) {
  return (
    <FlexWidget style={{ ...SHARE_OF_COLUMN, flexGap: isWide ? GAP : 0 }}>
      {times(rows, (row) =>
        events[row] ? (
          <EventRow key={row} event={events[row]} scale={scale} onCard={isWide} />
        ) : (
          <FlexWidget key={row} style={SHARE_OF_COLUMN} />
        ),
      )}
    </FlexWidget>
  );
}

function EventRow({ event, scale, onCard }) {
  const ground = onCard ? CARD : { paddingHorizontal: 2 };
  const dot = { width: 7, height: 7, borderRadius: 3.5, marginRight: 5 };
  return (
    <FlexWidget style={{ ...SHARE_OF_COLUMN, ...ground, justifyContent: "center" }}>
      <FlexWidget style={{ flexDirection: "row", alignItems: "center" }}>
        <FlexWidget style={{ ...dot, backgroundColor: event.color }} />
        <Line text={event.time} kind="time" scale={scale} color={THEME.secondary} />
      </FlexWidget>
      <Line text={event.title} kind="title" scale={scale} />
    </FlexWidget>
  );
}
