import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST } from '../../../dev/emulators/emulatorSuites';
import { requireFreePorts } from '../../../dev/processes/requireFreePorts';
import { runWithServers } from '../../../dev/processes/runWithServers';
import { registerTeardown } from '../../support/teardown';

function defineServer(name: string, command = 'echo $$ ready; exec sleep 600') {
  const directory = mkdtempSync(path.join(tmpdir(), 'peaberry-server-'));
  registerTeardown(async () => rmSync(directory, { recursive: true }));
  return {
    name,
    command,
    readyText: 'ready',
    logFile: path.join(directory, 'server.log'),
  };
}

function probeProcess({ logFile }) {
  process.kill(parseInt(readFileSync(logFile, 'utf8'), 10), 0);
}

it('stops a server when the task ends', async () => {
  const server = defineServer('Metro');

  await runWithServers([server], async () => {});

  expect(() => probeProcess(server)).toThrow('ESRCH');
});

it("rejects with the task's error", async () => {
  const result = runWithServers([defineServer('Metro')], () =>
    Promise.reject(new Error('The seed failed')),
  );

  await expect(result).rejects.toThrow('The seed failed');
});

it('names a server that exits before it is ready, and does not run the task', async () => {
  const runTask = jest.fn();

  const result = runWithServers(
    [defineServer('Metro'), defineServer('Firebase', 'exit 3')],
    runTask,
  );

  await expect(result).rejects.toThrow('Firebase exited with 3');
  expect(runTask).not.toHaveBeenCalled();
});

it('names a busy port and its server', async () => {
  const listener = createServer().listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  registerTeardown(() => once(listener.close(), 'close'));
  const { port } = listener.address();

  await expect(requireFreePorts({ Metro: port })).rejects.toThrow(
    `Port ${port} (Metro) is in use`,
  );
});
