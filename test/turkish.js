import { screen } from "expo-router/testing-library";
import en from "../i18n/en";
import tr from "../i18n/tr";

const DATE_NAMES = `Monday Tuesday Wednesday Thursday Friday Saturday Sunday Mon Tue Wed Thu Fri Sat
  Sun January December Jan Jul Aug Sep Oct Nov Dec`;
const TURKISH = new Set(wordsIn(stringsIn(tr)));
const ENGLISH = new Set(wordsIn([...stringsIn(en), DATE_NAMES]));

/** These texts are there, and nothing shown or spoken is English or a key with no translation. */
export function expectTurkish(...expected) {
  const texts = screen.container
    .queryAll(() => true)
    .flatMap(({ props, children }) => [
      ...children,
      props.accessibilityLabel,
      props["aria-label"],
      props.accessibilityHint,
      props.placeholder,
      props.content,
      ...(props.accessibilityActions ?? []).map(({ label }) => label),
    ])
    .filter((text) => typeof text === "string");

  for (const text of expected) expect(texts).toContainEqual(expect.stringContaining(text));
  expect(wordsIn(texts).filter((word) => ENGLISH.has(word) && !TURKISH.has(word))).toEqual([]);
  expect(texts.filter((text) => /^\w+\.[a-z]|{{/i.test(text))).toEqual([]);
}

function stringsIn(tree) {
  return typeof tree === "string" ? [tree] : Object.values(tree).flatMap(stringsIn);
}

// The app's name is left out, or "day" and "board" would pass as Turkish.
function wordsIn(texts) {
  const text = texts.join(" ").replace(/{{\w+}}|Day Board|day-board/g, "");
  return text.toLowerCase().match(/\p{L}{2,}/gu);
}
