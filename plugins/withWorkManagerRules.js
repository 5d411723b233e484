const fs = require("node:fs");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

// WorkManager makes these by reflection. Since Android Gradle Plugin 9, a rule that names only a
// class lets R8 drop its constructor, and a release build would then crash as it starts.
const RULES = `
-keep class * extends androidx.room.RoomDatabase { <init>(); }
-keep class * extends androidx.work.InputMerger { <init>(); }
-keep class * extends androidx.work.ListenableWorker { <init>(...); }
`;

module.exports = function withWorkManagerRules(config) {
  return withDangerousMod(config, [
    "android",
    (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, "app/proguard-rules.pro");
      if (!fs.readFileSync(file, "utf8").includes(RULES)) fs.appendFileSync(file, RULES);
      return mod;
    },
  ]);
};
