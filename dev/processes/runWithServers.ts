import { spawn } from 'node:child_process';
import { appendFileSync, writeFileSync } from 'node:fs';
import { createConcurrently, KillOnSignal, type Command } from 'concurrently';
import { once } from 'es-toolkit';

export interface Server {
  name: string;
  command: string;
  env?: Record<string, string>;
  /** The output that says the server is ready. Without it, the task does not wait for the server. */
  readyText?: string;
  /** Receives the output instead of the terminal. */
  logFile?: string;
}

function forwardOutput(command: Command, { logFile }: Server): void {
  if (logFile) {
    writeFileSync(logFile, '');
  }
  // Synchronous, so the log is complete when the server's exit is reported.
  const writeOutput = (chunk: Buffer) =>
    logFile ? appendFileSync(logFile, chunk) : process.stdout.write(chunk);
  command.stdout.subscribe(writeOutput);
  command.stderr.subscribe(writeOutput);
}

function waitUntilReady(
  command: Command,
  { readyText }: Server,
): Promise<void> {
  if (!readyText) {
    return Promise.resolve();
  }
  return new Promise(resolve =>
    command.stdout.subscribe(chunk => chunk.includes(readyText) && resolve()),
  );
}

/** Resolves when a signal has stopped the server, and rejects when it exits by itself. */
function waitUntilStopped(
  command: Command,
  { name, logFile }: Server,
): Promise<void> {
  return new Promise((resolve, reject) =>
    command.close.subscribe(({ killed, exitCode }) =>
      killed
        ? resolve()
        : reject(
            new Error(
              `${name} exited with ${exitCode}. See ${logFile ?? 'the output above'}.`,
            ),
          ),
    ),
  );
}

function startServer(server: Server) {
  const { commands, result } = createConcurrently([server], {
    controllers: [new KillOnSignal({ process })],
    // A second signal makes the Firebase CLI exit without stopping its emulators. In its own
    // process group, a server misses the terminal's signal and receives exactly this one.
    spawn: (commandLine, options) =>
      spawn(commandLine, { ...options, shell: true, detached: true }),
    kill: once((pid: number) => process.kill(-pid, 'SIGINT')),
  });
  const [command] = commands as [Command];
  forwardOutput(command, server);
  return {
    command,
    whenReady: waitUntilReady(command, server),
    whenStopped: waitUntilStopped(command, server),
    whenExited: Promise.allSettled([result]),
  };
}

/** Runs `runTask` once `servers` are ready. Its end, a server's exit or Ctrl-C stops everything. */
export async function runWithServers(
  servers: Server[],
  runTask: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const runningServers = servers.map(startServer);
  const abortController = new AbortController();
  try {
    await Promise.race([
      Promise.all(runningServers.map(({ whenReady }) => whenReady)).then(() =>
        runTask(abortController.signal),
      ),
      ...runningServers.map(({ whenStopped }) => whenStopped),
    ]);
  } finally {
    abortController.abort();
    runningServers.forEach(({ command }) => command.kill());
    await Promise.all(runningServers.map(({ whenExited }) => whenExited));
  }
}
