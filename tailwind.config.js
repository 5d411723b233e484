const { colors, fonts, layout, radius, typeScale } = require("./src/design");

// Type is in rem so that a browser's text size applies. Space is in px so that it does not.
const rem = (points) => `${points / 16}rem`;
const px = (points) => `${points}px`;
const fourPointSteps = Array.from({ length: 65 }, (_, half) => [half / 2, px(half * 2)]);

module.exports = {
  content: ["./app/**/*.js", "./components/**/*.js"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colors, transparent: "transparent", scrim: "#000000B3" },
    spacing: { ...Object.fromEntries(fourPointSteps), ...mapValues(layout, px) },
    borderRadius: { ...mapValues(radius, px), full: "9999px" },
    fontSize: mapValues(typeScale, ({ size, lineHeight }) => [rem(size), rem(lineHeight)]),
    fontFamily: mapValues(fonts, (family) => [family, "system-ui", "sans-serif"]),
    // Each weight is its own family, so font-bold must name the family and nothing else.
    fontWeight: {},
  },
};

function mapValues(object, convert) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));
}
