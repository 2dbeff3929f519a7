import type { CommandLine } from './emulators/runWithTestEmulators';

const v8Options = [
  // Rendering allocates many short-lived objects, which outlive the default semi-space of 16 MB.
  '--max-semi-space-size=64',
  // The worker's later test files reuse the bytecode.
  '--no-flush-bytecode',
];

// V8 optimizes the same functions again for each test file, and a higher threshold limits that
// to the most frequently called ones. Later Node versions do not have this option.
if (process.versions.node.startsWith('20.')) {
  v8Options.push('--interrupt-budget=4000000');
}

/** Jest's workers inherit the options. */
export const JEST_COMMAND: CommandLine = [
  process.execPath,
  ...v8Options,
  require.resolve('jest/bin/jest'),
];
