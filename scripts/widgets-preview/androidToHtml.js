// Approximates Android's LinearLayout with flexbox.
const { box, text } = require("./html");

const GRAVITY = { centreHorizontal: 1, centreVertical: 16 };
const WEIGHTS = { "Inter-SemiBold": "600", "Inter-Bold": "700" };

function androidToHtml({ type, props, children = [] }) {
  const common = {
    flex: props.weight ? `${props.weight} 1 0` : "none",
    width: length(props.width),
    height: length(props.height),
    margin: edges(props.margin),
    padding: edges(props.padding),
    background: props.backgroundColor,
    "border-radius": props.borderRadius?.topLeft,
  };

  if (type === "SvgWidget") {
    return box(common, props.svgString.replace("<svg", '<svg style="width:100%;height:100%"'));
  }
  if (type === "TextWidget") {
    return text(props.text, props.maxLines, {
      ...common,
      flex: "0 1 auto",
      color: props.color,
      font: `${WEIGHTS[props.fontFamily] ?? 400} ${props.fontSize}px/1.4 Inter`,
      "text-align": props.textAlign,
    });
  }

  const isRow = props.orientation === "HORIZONTAL";
  const across = (props.gravity & 7) === GRAVITY.centreHorizontal ? "center" : "start";
  const down = (props.gravity & 112) === GRAVITY.centreVertical ? "center" : "start";
  const layout = {
    display: "flex",
    "flex-direction": isRow ? "row" : "column",
    "justify-content": isRow ? across : down,
    "align-items": isRow ? down : across,
    gap: props.separator?.size,
    "max-width": "100%",
    overflow: "hidden",
  };
  return box({ ...common, ...layout }, children.map(androidToHtml).join(""));
}

function length(value) {
  return value === "match_parent" ? "100%" : value;
}

function edges(sides) {
  return sides && `${sides.top}px ${sides.right}px ${sides.bottom}px ${sides.left}px`;
}

module.exports = { androidToHtml };
