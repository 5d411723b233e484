import { useTranslation } from "react-i18next";
import { getWords, i18n } from "../i18n";

/** `t` and the date and time formats, in the app's language. */
export function useWords() {
  // The compiler would keep the first words for good, as it cannot see what they depend on.
  "use no memo";
  const words = getWords();
  useTranslation(undefined, { i18n });
  return words;
}
