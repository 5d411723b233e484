// A function marked "widget" is compiled to its own source text, which the extension evaluates.
// It can import nothing: SwiftUI's views and modifiers are globals there, and all else is passed in.
import { createWidget } from "expo-widgets";
import english from "../../i18n/en/widgets";
import turkish from "../../i18n/tr/widgets";
import { THEME } from "../options";
import { sharedParts } from "./sharedParts";

// Embedded at build time, when the phone's language is unknown.
const BEFORE_FIRST_LAUNCH = {
  theme: THEME,
  noticeIn: { en: english.widgets.openToStart, tr: turkish.widgets.openToStart },
};

/**
 * Joins "widget" functions into one layout. Each of `partMakers` adds to `parts`, and `draw` is
 * called with `(props, family, parts)` unless the entry is only a notice.
 */
export function createHomeWidget(name, draw, partMakers = []) {
  const layout = `function (props, environment) {
    const parts = {};
    for (const make of [${[sharedParts, ...partMakers].join()}]) {
      Object.assign(parts, make(props, environment, parts));
    }
    return props.day ? (${draw})(props, environment.widgetFamily, parts) : parts.notice();
  }`;
  return createWidget(name, layout, BEFORE_FIRST_LAUNCH);
}
