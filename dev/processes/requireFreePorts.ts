import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../emulators/emulatorSuites';

/** `portsByName` maps each server's name, which the error message quotes, to its port. */
export async function requireFreePorts(
  portsByName: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(cause => {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the process that listens on it: \`lsof -i :${port}\` names it.`,
        { cause },
      );
    });
    await once(server.close(), 'close');
  }
}
