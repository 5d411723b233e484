const { testEnvironment } = require("jest-expo/jest-preset");

// Inside a test, process.env is a copy, so the zone has to be set from out here.
module.exports = class ZonedEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.setProcessZone = (zone) => {
      process.env.TZ = zone;
    };
  }
};
