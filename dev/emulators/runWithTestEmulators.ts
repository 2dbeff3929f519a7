import { runProcess } from '../processes/runProcess';
import { runWithServers } from '../processes/runWithServers';
import { buildFunctionsEnvironment } from './buildFunctionsEnvironment';
import { buildAdminEnvironment, TEST_SUITE } from './emulatorSuites';
import { prepareEmulatorServer } from './prepareEmulatorServer';

export type CommandLine = [command: string, ...args: string[]];

/** Runs `commandLines` in order against empty test emulators. Rejects at the first failure. */
export async function runWithTestEmulators(
  commandLines: CommandLine[],
): Promise<void> {
  const env = {
    ...process.env,
    ...buildFunctionsEnvironment(TEST_SUITE),
    ...buildAdminEnvironment(TEST_SUITE),
  };
  await runWithServers(
    [await prepareEmulatorServer(TEST_SUITE)],
    async signal => {
      for (const [command, ...args] of commandLines) {
        await runProcess(command, args, { env, signal });
      }
    },
  );
}
