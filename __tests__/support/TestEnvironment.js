const vm = require('node:vm');
const { ModernFakeTimers } = require('@jest/fake-timers');
const { ModuleMocker } = require('jest-mock');
const { installCommonGlobals } = require('jest-util');
require('./shareCompiledModules');

/** Node's modules return instances of these classes, so `instanceof` needs Node's constructors. */
const SHARED_CLASSES = { ArrayBuffer, Uint8Array };

/**
 * Replaces `jest-environment-node`, whose context intercepts each read of a global such as `Object`.
 * That makes a read about 100 times slower: https://github.com/nodejs/node/issues/31658
 */
module.exports = class TestEnvironment {
  constructor({ projectConfig }) {
    const global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
    for (const name of Object.getOwnPropertyNames(globalThis)) {
      if (!(name in global)) {
        global[name] = globalThis[name];
      }
    }
    Object.assign(global, SHARED_CLASSES, { global });
    installCommonGlobals(global, projectConfig.globals);

    this.global = global;
    this.conditions = projectConfig.testEnvironmentOptions.exportConditions;
    this.moduleMocker = new ModuleMocker(global);
    this.fakeTimersModern = new ModernFakeTimers({
      config: projectConfig,
      global,
    });
  }

  exportConditions() {
    return this.conditions;
  }

  getVmContext() {
    return this.global;
  }

  async setup() {}

  async teardown() {
    this.fakeTimersModern.dispose();
  }
};
