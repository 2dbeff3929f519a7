import type { CommandLine } from './emulators/runWithTestEmulators';

/** Rendering allocates many short-lived objects, which outlive V8's default semi-space of 16 MB. */
const v8Options = ['--max-semi-space-size=64'];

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
