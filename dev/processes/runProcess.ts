import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs `command` on this terminal. Rejects unless it exits with 0. */
export async function runProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const [exitCode, signal] = await once(
    spawn(command, args, { stdio: 'inherit', ...options }),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(
      `\`${[command, ...args].join(' ')}\` exited with ${exitCode ?? signal}`,
    );
  }
}
