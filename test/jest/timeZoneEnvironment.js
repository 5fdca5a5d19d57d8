const BaseEnvironment = require('./environment');

/** Adds a global `setTimeZone`. A test sees a copy of `process.env`, where `TZ` has no effect. */
module.exports = class extends BaseEnvironment {
  initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
