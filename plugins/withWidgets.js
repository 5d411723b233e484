const { AndroidConfig, withPlugins, withStringsXml } = require("expo/config-plugins");

const { android: english } = require("../locales/en.json");

const FAMILIES = {
  Tiles: ["systemSmall", "systemMedium", "systemLarge"],
  Agenda: ["systemSmall", "systemMedium", "accessoryRectangular", "accessoryInline"],
};

// Declares the same two widgets to the library of each platform.
module.exports = function withWidgets(config) {
  const names = Object.keys(FAMILIES);
  const appId = config.ios.bundleIdentifier;
  return withPlugins(config, [
    // Listed first so that it runs last: mods run in reverse.
    withTranslatableStrings,
    ["react-native-android-widget", { widgets: names.map(describeForAndroid) }],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: names.map(describeForIos),
      },
    ],
  ]);
};

// iOS looks the English text up in Localizable.strings.
function describeForIos(name) {
  const key = name.toLowerCase();
  return {
    name,
    displayName: english[`widget_${key}_name`],
    description: english[`widget_${key}_description`],
    ios: {
      supportedFamilies: FAMILIES[name],
      contentMarginsDisabled: true,
      initialLayout: `./widgets/ios/${name}Widget.js`,
    },
  };
}

function describeForAndroid(name) {
  const key = name.toLowerCase();
  return {
    name,
    label: `@string/widget_${key}_name`,
    description: english[`widget_${key}_description`],
    previewImage: `./assets/widget-preview-${key}.png`,
    targetCellWidth: 4,
    targetCellHeight: 2,
    minWidth: "250dp",
    minHeight: "110dp",
    resizeMode: "horizontal|vertical",
    // The fallback for when the system module's redraw is missing or was dropped.
    updatePeriodMillis: 30 * 60 * 1000,
  };
}

// The library marks its descriptions as untranslatable, and release lint refuses a translation
// that has no default string.
function withTranslatableStrings(config) {
  return withStringsXml(config, (mod) => {
    for (const [name, value] of Object.entries(english)) {
      AndroidConfig.Strings.removeStringItem(name, mod.modResults);
      const item = AndroidConfig.Resources.buildResourceItem({ name, value });
      AndroidConfig.Strings.setStringItem([item], mod.modResults);
    }
    return mod;
  });
}
