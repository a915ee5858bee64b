const { TestEnvironment } = require('jest-environment-node');

/** Adds `setTimeZone`. A test's own `process.env` is a copy, so assigning TZ there has no effect. */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
