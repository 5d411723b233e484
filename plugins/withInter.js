const fs = require("node:fs");
const path = require("node:path");

const { withDangerousMod, withPlugins } = require("expo/config-plugins");

// Keyed by PostScript name, which is what iOS resolves.
const FONTS = {
  "Inter-Regular": "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  "Inter-SemiBold": "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  "Inter-Bold": "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
};

module.exports = function withInter(config) {
  const ios = { fonts: Object.values(FONTS) };
  return withPlugins(config, [["expo-font", { ios }], withAndroidFonts]);
};

// On Android both React Native and the widgets find a font by its file name, and expo-font
// cannot rename a file.
function withAndroidFonts(config) {
  return withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/assets/fonts");
      fs.mkdirSync(folder, { recursive: true });
      for (const [family, file] of Object.entries(FONTS)) {
        fs.copyFileSync(require.resolve(file), path.join(folder, `${family}.ttf`));
      }
      return mod;
    },
  ]);
}
