// Every environment variable that changes a native build. They take effect at prebuild.
function readBuildSettings(env = process.env) {
  const systemModule = env.DAY_BOARD_NO_SYSTEM_MODULE !== "1";
  const alarmModule = env.DAY_BOARD_NO_ALARM_MODULE !== "1";
  const watch = env.DAY_BOARD_NO_WATCH !== "1";
  return {
    appId: env.DAY_BOARD_APP_ID || "app.dayboard",
    appleTeamId: env.DAY_BOARD_APPLE_TEAM_ID || undefined,
    alarmModule,
    watch,
    unlinked: {
      expoModules: [
        ...(systemModule ? [] : ["day-board-system"]),
        ...(alarmModule ? [] : ["day-board-alarm"]),
      ],
      iosLibraries: watch ? [] : ["react-native-watch-connectivity"],
    },
  };
}

module.exports = { readBuildSettings };
