import { createHomeWidget } from "./createHomeWidget";

function drawAgenda({ day, theme }, family, parts) {
  "widget";
  const { Circle, HStack, Spacer, Text, VStack } = globalThis;
  const { accessibilityElement, accessibilityLabel, dynamicTypeSize, font } = globalThis;
  const { foregroundStyle, frame, lineLimit, minimumScaleFactor, padding } = globalThis;
  const { privacySensitive } = globalThis;

  const { headings, tally, events, more, message } = day;
  const { text } = parts;
  const next = events[0];
  const fillLeading = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" });
  const spokenAs = (label) => [accessibilityElement("ignore"), accessibilityLabel(label)];

  function eventView(event, modifiers) {
    const dot = [foregroundStyle(event.color), frame({ width: 7, height: 7 })];
    // Three events of two lines each fill the widget, so their text can grow only a little.
    const own = [dynamicTypeSize({ max: "xLarge" }), privacySensitive(true)];
    return (
      <VStack
        spacing={0}
        alignment="leading"
        modifiers={modifiers.concat(own, spokenAs(event.title + ", " + event.time))}
      >
        <HStack spacing={5}>
          <Circle modifiers={dot} />
          {text(event.time, "caption2", theme.secondary)}
        </HStack>
        {text(event.title, "footnote", theme.text, { weight: "semibold" })}
      </VStack>
    );
  }

  function eventList(spacing, modifiers) {
    if (!next) return parts.message("calendar", message);
    return (
      <VStack spacing={spacing}>
        {[0, 1, 2].map((at) => (events[at] ? eventView(events[at], modifiers) : parts.emptySlot()))}
      </VStack>
    );
  }

  function tallyView() {
    const number = [
      font({ size: 40, weight: "bold" }),
      foregroundStyle(theme.text),
      lineLimit(1),
      minimumScaleFactor(0.5),
    ];
    return (
      <VStack
        spacing={tally.allDone ? 6 : -3}
        alignment="leading"
        modifiers={spokenAs([tally.count, tally.caption].join(" ").trim())}
      >
        {tally.count !== undefined && <Text modifiers={number}>{tally.count}</Text>}
        {Boolean(tally.allDone) && parts.symbol("checkmark.circle.fill", 30, theme.secondary)}
        {text(tally.caption, "caption", theme.secondary, { lines: 2 })}
      </VStack>
    );
  }

  function small() {
    return (
      <VStack spacing={4}>
        {parts.header(headings.short, tally.brief)}
        {eventList(0, [padding({ horizontal: 2 }), fillLeading])}
      </VStack>
    );
  }

  function medium() {
    const side = [padding({ horizontal: 2 }), frame({ width: 108, alignment: "leading" })];
    return (
      <HStack spacing={6}>
        <VStack spacing={2} alignment="leading" modifiers={side}>
          {parts.heading(headings.medium)}
          {more !== "" && text(more, "caption", theme.secondary)}
          <Spacer minLength={0} />
          {tallyView()}
        </VStack>
        {eventList(5, [padding({ horizontal: 10 }), fillLeading, parts.card(theme.surface)])}
      </HStack>
    );
  }

  function lockScreenPanel() {
    const title = {
      weight: "semibold",
      lines: next ? 1 : 2,
      modifiers: [privacySensitive(!!next)],
    };
    return (
      <VStack spacing={0} alignment="leading" modifiers={[fillLeading]}>
        {next !== undefined && text(next.time, "footnote", theme.text)}
        {text(next ? next.title : message, "subheadline", theme.text, title)}
        {text(tally.brief, "footnote", theme.secondary)}
      </VStack>
    );
  }

  function lockScreenLine() {
    const line = [tally.brief, next ? next.start + " " + next.title : message].join(" · ");
    return text(line, "subheadline", theme.text, { modifiers: [privacySensitive(!!next)] });
  }

  const draw = {
    systemSmall: small,
    systemMedium: medium,
    accessoryRectangular: lockScreenPanel,
    accessoryInline: lockScreenLine,
  }[family];
  return parts.surface(draw());
}

export default createHomeWidget("Agenda", drawAgenda);
