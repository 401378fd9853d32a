const { TestEnvironment } = require('jest-environment-node');

/** Sets the time zone. A test cannot, because it sees only a copy of process.env. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }

  async teardown() {
    process.env.TZ = 'UTC';
    await super.teardown();
  }
};
