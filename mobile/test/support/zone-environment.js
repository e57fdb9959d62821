const { testEnvironment } = require('@react-native/jest-preset');

const PhoneEnvironment = require(testEnvironment);

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, which `Date` does not read. */
module.exports = class ZoneEnvironment extends PhoneEnvironment {
  originalZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalZone;
    await super.teardown();
  }
};
