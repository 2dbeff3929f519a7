import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { act, render } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';
import { App } from '../../App';
import { createEmulatorClient } from '../../dev/emulators/createEmulatorClient';
import { LOOPBACK_HOST, TEST_SUITE } from '../../dev/emulators/emulatorSuites';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { registerTeardown } from './teardown';
import { closeClient } from './users';

/**
 * Renders the app online, against a server that accepts connections and never replies.
 * Firebase Auth restores the session that an earlier client with the same `appName` left.
 */
export async function launchWithSilentBackend(
  device: FakeServices,
  appName: string,
): Promise<void> {
  const sockets: Socket[] = [];
  const server = createServer(socket => sockets.push(socket));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  const emulators = mapValues(TEST_SUITE.emulators, () => ({ port }));
  const firebase = createEmulatorClient({
    suite: { ...TEST_SUITE, emulators },
    appName,
  });
  const { unmount } = render(<App services={{ ...device, firebase }} />);
  await act(async () => {});

  registerTeardown(async () => {
    await act(async () => unmount());
    // The client cannot close until its pending requests have failed.
    server.close();
    sockets.forEach(socket => socket.destroy());
    await closeClient(firebase);
  });
}
