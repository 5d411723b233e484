import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { getWords, i18n } from "../i18n";

export const WordsContext = createContext(null);

/** `t` and the date and time formats, in the app's language. */
export function useWords() {
  // The error boundary is outside the provider.
  return use(WordsContext) ?? getWords();
}

/** For the root alone: one subscription serves every screen and tile. */
export function useLatestWords() {
  // The compiler would keep the first words for good, as it cannot see what they depend on.
  "use no memo";
  const words = getWords();
  useTranslation(undefined, { i18n });
  return words;
}
