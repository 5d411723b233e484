import { colors, habitColors } from "../src/design";

/** The colours of a tile wherever it is drawn: `mark` is for the circle and the week, `shade` for its gaps. */
export function tileColors({ color, done }) {
  const habit = habitColors[color];
  if (done) {
    return {
      fill: habit?.done ?? colors.graphiteDone,
      title: colors.textDone,
      detail: colors.textDone,
      mark: habit?.vivid ?? colors.outline,
      shade: "#FFFFFF14",
    };
  }
  return {
    fill: habit?.tile ?? colors.graphite,
    title: colors.text,
    detail: habit?.accent ?? colors.textSecondary,
    mark: habit?.accent ?? colors.outline,
    shade: "#00000059",
  };
}

/** A tile's colour on the dark page: in the progress bar and as confetti. */
export function vividColor({ color }) {
  return habitColors[color]?.vivid ?? colors.textSecondary;
}
