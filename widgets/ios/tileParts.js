export function tileParts(props, environment, parts) {
  "widget";
  const { Button, HStack, Rectangle, VStack, ZStack } = globalThis;
  const { accessibilityElement, accessibilityHidden, accessibilityLabel, buttonStyle } = globalThis;
  const { clipShape, contentShape, foregroundStyle, frame, opacity, padding } = globalThis;
  const { rotationEffect, shapes, strikethrough, strokeBorder } = globalThis;

  const { day, labels, palettes } = props;
  const RING = 24;
  const WEEK_HEIGHT = 22;

  function box(side, color) {
    const size = frame({ width: side, height: side });
    return (
      <Rectangle
        modifiers={[foregroundStyle(color), size, clipShape("roundedRectangle", side * 0.3)]}
      />
    );
  }

  function outline(side, stroke, modifiers) {
    const own = [opacity(0), frame({ width: side, height: side }), strokeBorder(stroke)];
    return <Rectangle modifiers={own.concat(modifiers ?? [])} />;
  }

  function circle(side, color, style, modifiers) {
    return outline(side, { content: color, style, shape: "circle" }, modifiers);
  }

  function ring({ count, target, isDone }, { mark }) {
    if (isDone) return parts.symbol("checkmark.circle.fill", RING, mark);
    if (target === 1) return circle(RING, mark, { lineWidth: 1.75 });

    const length = Math.PI * (RING - 3);
    const arc = { lineWidth: 3, dash: [(length * count) / target, length] };
    return (
      <ZStack>
        {circle(RING - 2, mark, { lineWidth: 1 })}
        {count > 0 && circle(RING, mark, arc, [rotationEffect(-90)])}
        {parts.symbol("plus", 11, mark)}
      </ZStack>
    );
  }

  // Only the app can lower a count, so a done circle opens it, like the rest of the widget.
  function control(tile, palette, bottom) {
    const area = [
      padding({ bottom }),
      frame({ width: 44 }),
      frame({ maxHeight: Infinity }),
      contentShape(shapes.rectangle()),
    ];
    const face = <ZStack modifiers={area}>{ring(tile, palette)}</ZStack>;
    if (tile.isDone) return face;

    const action = tile.target > 1 ? labels.addOne : labels.check;
    return (
      <Button
        target={[day.date, tile.id].join("/")}
        onPress={() => parts.press(tile)}
        modifiers={[buttonStyle("plain"), accessibilityLabel(action + ": " + tile.title)]}
      >
        {face}
      </Button>
    );
  }

  // The shapes are those of utils/weekShapes.js.
  function weekCell(state, index, palette) {
    const isToday = day.week[index] === day.date;
    const side = isToday ? 9 : 12;
    const { mark } = palette;
    const shade = parts.tinted ? "#FFFFFF26" : palette.shade;
    const frameStroke = { content: mark, style: { lineWidth: 1.25 }, cornerRadius: 5 };
    const lowerHalf = [
      foregroundStyle(mark),
      frame({ width: side, height: side / 2 }),
      frame({ height: side, alignment: "bottom" }),
      clipShape("roundedRectangle", side * 0.3),
    ];
    return (
      <ZStack modifiers={[frame({ height: 15 }), frame({ maxWidth: Infinity })]}>
        {isToday && outline(15, Object.assign({ shape: "roundedRectangle" }, frameStroke))}
        {state === "done" && box(side, mark)}
        {(state === "partial" || state === "missed") && box(side, shade)}
        {state === "partial" && <Rectangle modifiers={lowerHalf} />}
        {state === "rest" && circle(3, mark, { lineWidth: 1.5 })}
        {state === "future" && circle(7.5, mark, { lineWidth: 1.25 }, [opacity(0.55)])}
      </ZStack>
    );
  }

  function weekRow(tile, palette) {
    return (
      <HStack
        spacing={0}
        modifiers={[
          padding({ horizontal: 6, bottom: WEEK_HEIGHT - 15 }),
          accessibilityHidden(true),
        ]}
      >
        {tile.week.map((state, index) => weekCell(state, index, palette))}
      </HStack>
    );
  }

  function tileView(tile, withWeek) {
    const state = tile.isDone ? "done" : "open";
    const palette = palettes[tile.palette][state];
    const filled = (value) => value.replace("{count}", tile.count).replace("{days}", tile.days);
    const detail = filled(tile[state].detail);
    const struck = tile.isTask && tile.isDone;
    // A task has no week, and gives that room to its title.
    const isTall = withWeek && Boolean(tile.isTask);
    const titleStyle = {
      weight: "semibold",
      lines: (detail ? 1 : 2) + (isTall ? 1 : 0),
      modifiers: struck ? [strikethrough({ isActive: true, pattern: "solid" })] : [],
    };
    const words = [
      padding({ leading: 10, top: isTall ? (detail ? 9 : 16) : 0 }),
      frame({ maxWidth: Infinity, alignment: "leading" }),
      accessibilityElement("ignore"),
      accessibilityLabel(tile.title + ", " + filled(tile[state].spoken)),
    ];
    const whole = [
      frame({ maxWidth: Infinity, maxHeight: Infinity }),
      parts.card(palette.fill, tile.isDone),
    ];

    return (
      <VStack key={tile.id} spacing={0} modifiers={whole}>
        <HStack spacing={0} alignment={isTall ? "top" : "center"}>
          <VStack spacing={0} alignment="leading" modifiers={words}>
            {parts.text(tile.title, "footnote", palette.title, titleStyle)}
            {detail !== "" && parts.text(detail, "caption", palette.detail)}
          </VStack>
          {control(tile, palette, isTall ? WEEK_HEIGHT : 0)}
        </HStack>
        {withWeek && !isTall && weekRow(tile, palette)}
      </VStack>
    );
  }

  return { tileView };
}
