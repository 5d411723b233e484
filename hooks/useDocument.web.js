import { loadAsync as loadFonts } from "expo-font";
import { useEffect } from "react";
import { fonts } from "../src/design";

/** Gives the page its fonts and its language. */
export function useDocument(language) {
  useEffect(() => {
    loadFonts({
      [fonts.regular]: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
      [fonts.semibold]: require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
      [fonts.bold]: require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
    });
  }, []);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
