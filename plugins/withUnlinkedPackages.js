const { withPodfile, withSettingsGradle } = require("expo/config-plugins");

// Writes the exclusions into the native projects, so that a later build from Xcode or Gradle
// needs no environment variable.
module.exports = function withUnlinkedPackages(config, { expoModules, iosLibraries }) {
  config = withPodfile(config, (mod) => {
    if (expoModules.length > 0) {
      replace(mod, /use_expo_modules!.*/, `use_expo_modules!(exclude: [${quote(expoModules)}])`);
    }
    if (iosLibraries.length > 0) {
      replace(
        mod,
        /use_native_modules!\(config_command.*/,
        `use_native_modules!(config_command + [${quote(["--exclude", ...iosLibraries])}])`,
      );
    }
    return mod;
  });

  return withSettingsGradle(config, (mod) => {
    if (expoModules.length > 0) {
      replace(
        mod,
        /(expoAutolinking\.exclude = .*\n)?expoAutolinking\.useExpoModules\(\)/,
        `expoAutolinking.exclude = [${quote(expoModules)}]\nexpoAutolinking.useExpoModules()`,
      );
    }
    return mod;
  });
};

function replace({ modResults }, pattern, text) {
  if (!pattern.test(modResults.contents)) {
    throw new Error(`Cannot apply a build switch: ${modResults.path} has no ${pattern}.`);
  }
  modResults.contents = modResults.contents.replace(pattern, text);
}

function quote(names) {
  return names.map((name) => `'${name}'`).join(", ");
}
