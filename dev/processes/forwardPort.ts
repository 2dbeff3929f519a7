import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK_HOST } from '../emulators/emulatorSuites';

/** Makes the loopback server on `port` reachable at `host` for as long as this process runs. */
export async function forwardPort(host: string, port: number): Promise<void> {
  const server = createServer(client => {
    const upstream = connect(port, LOOPBACK_HOST);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(port, host).unref(), 'listening');
}
