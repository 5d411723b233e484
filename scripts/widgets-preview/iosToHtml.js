// Approximates SwiftUI's layout with flexbox. A view is `{ html, wide, tall }`, where the last two
// say whether it takes all the room offered. Inter stands in for the system's font.
const { box, text } = require("./html");
const { strokeSvg, symbolSvg } = require("./iosShapes");

const TEXT_SIZES = { subheadline: 15, footnote: 13, caption: 12, caption2: 11 };
const WEIGHTS = { semibold: 600, bold: 700 };
const ALIGNMENTS = { leading: "start", top: "start", firstTextBaseline: "baseline" };
const FILL = { width: "100%", height: "100%" };

/** With a `tint`, each colour keeps only its opacity, as on a tinted home screen or the lock screen. */
function iosToHtml(tree, tint) {
  const paint = (style) => (tint ? tint + style.color.slice(7) : style.color);

  function view(node, direction) {
    const modifiers = node.props.modifiers ?? [];
    const own = Object.fromEntries(modifiers.map((modifier) => [modifier.$type, modifier]));
    return modifiers.reduce(modified, bare(node, own, direction));
  }

  function bare({ type, props }, own, direction) {
    const color = own.foregroundStyle && paint(own.foregroundStyle.style);
    switch (type) {
      case "TextView": {
        const { size, textStyle, weight } = own.font;
        const html = text(props.text, own.lineLimit.limit, {
          color,
          font: `${WEIGHTS[weight] ?? 400} ${size ?? TEXT_SIZES[textStyle]}px/1.25 Inter`,
          "letter-spacing": "-0.015em",
          "text-align": own.multilineTextAlignment?.alignment,
          "text-decoration": own.strikethrough && "line-through",
        });
        return { html };
      }
      case "ImageView":
        return { html: symbolSvg(props.systemName, own.font.size, color) };
      case "SpacerView":
        return { html: "", wide: direction === "row", tall: direction === "column" };
      case "RectangleView":
      case "CircleView": {
        const round = type === "CircleView" && "50%";
        const html = box({ ...FILL, background: color, "border-radius": round });
        return { html, wide: true, tall: true };
      }
      case "HStackView":
        return stack(props, "row");
      case "VStackView":
      case "Button":
        return stack(props, "column");
      case "ZStackView":
        return layers(childrenOf(props).map((child) => view(child)));
      default:
        throw new Error(`The preview cannot draw ${type}.`);
    }
  }

  function stack(props, direction) {
    const views = childrenOf(props).map((child) => view(child, direction));
    const [along, across] = direction === "row" ? ["wide", "tall"] : ["tall", "wide"];
    const items = views.map((item) =>
      box(
        {
          flex: item[along] ? "1 1 0" : "0 1 auto",
          "align-self": item[across] && "stretch",
          "max-width": "100%",
        },
        item.html,
      ),
    );
    const layout = {
      display: "flex",
      "flex-direction": direction,
      "align-items": ALIGNMENTS[props.alignment] ?? "center",
      gap: Math.max(props.spacing ?? 0, 0),
    };
    return wrap(greedOf(views), layout, items.join(""));
  }

  function modified(inner, modifier) {
    switch (modifier.$type) {
      case "padding": {
        const {
          all = 0,
          horizontal = all,
          leading = horizontal,
          top = all,
          bottom = all,
        } = modifier;
        return wrap(inner, { padding: `${top}px ${horizontal}px ${bottom}px ${leading}px` });
      }
      case "frame":
        return framed(inner, modifier);
      case "background":
        return wrap(inner, {
          background: paint(modifier.style),
          "border-radius": modifier.cornerRadius,
        });
      case "containerBackground":
        return wrap(inner, { background: !tint && modifier.style.color });
      case "clipShape":
        return wrap(inner, { overflow: "hidden", "border-radius": modifier.cornerRadius });
      case "opacity":
        return wrap(inner, { opacity: `${modifier.value}` });
      case "rotationEffect":
        return wrap(inner, { rotate: `${modifier.angle}deg` });
      case "strokeBorder": {
        const stroke = strokeSvg(inner.width, modifier, paint(modifier.content));
        return wrap(inner, { position: "relative" }, inner.html + stroke);
      }
      default:
        return inner;
    }
  }

  return view(tree).html;
}

function framed(inner, { width, height, maxWidth, maxHeight, alignment }) {
  const wide = !width && (maxWidth === "infinity" || inner.wide);
  const tall = !height && (maxHeight === "infinity" || inner.tall);
  const placed = wrap(inner, { "max-width": "100%" }).html;
  const layout = {
    display: "flex",
    "justify-content": ALIGNMENTS[alignment] ?? "center",
    "align-items": alignment === "bottom" ? "end" : "center",
    ...(width && { width }),
    ...(height && { height }),
  };
  return wrap({ wide, tall, width }, layout, placed);
}

function layers(views) {
  const items = views.map((item) => wrap(item, { "grid-area": "1/1", "z-index": "0" }).html);
  return wrap(greedOf(views), { display: "grid", "place-items": "center" }, items.join(""));
}

function wrap(inner, styles, content = inner.html) {
  const size = { width: inner.wide && "100%", height: inner.tall && "100%" };
  return { ...inner, html: box({ ...size, ...styles }, content) };
}

function greedOf(views) {
  return { wide: views.some(({ wide }) => wide), tall: views.some(({ tall }) => tall) };
}

function childrenOf({ children }) {
  return [children].flat(Infinity).filter((child) => child?.type);
}

module.exports = { iosToHtml };
