/** A div with these styles. Numbers are pixels, and empty values are left out. */
function box(styles, content = "") {
  const rules = Object.entries(styles)
    .filter(([, value]) => value || value === 0)
    .map(([name, value]) => `${name}:${typeof value === "number" ? `${value}px` : value}`);
  return `<div style="${rules.join(";")}">${content}</div>`;
}

function text(value, lines, styles) {
  const clamp =
    lines > 1
      ? {
          display: "-webkit-box",
          "-webkit-box-orient": "vertical",
          "-webkit-line-clamp": `${lines}`,
        }
      : { "white-space": "nowrap", "text-overflow": "ellipsis" };
  const escaped = value.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return box({ overflow: "hidden", "max-width": "100%", ...clamp, ...styles }, escaped);
}

module.exports = { box, text };
