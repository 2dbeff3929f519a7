/**
 * A gRPC proxy between the client SDK and the Firestore emulator, whose Listen streams are not
 * thread-safe (https://github.com/firebase/firebase-tools/issues/8654).
 */
import { once } from 'node:events';
import {
  connect,
  createServer,
  type ClientHttp2Stream,
  type Http2Session,
  type ServerHttp2Stream,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../../../dev/emulators/emulatorSuites';
import { forwardListenStream } from './forwardListenStream';

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen';

function forwardMetadata(
  client: ServerHttp2Stream,
  upstream: ClientHttp2Stream,
): void {
  upstream.on('response', headers => {
    // A call that fails at once has its status in the headers, and no trailers.
    const endStream = 'grpc-status' in headers;
    if (!client.closed && !client.destroyed) {
      client.respond(headers, { endStream, waitForTrailers: !endStream });
    }
  });
  upstream.on('trailers', trailers =>
    client.once('wantTrailers', () => client.sendTrailers(trailers)),
  );
}

/** Starts a proxy for the emulator at `emulatorPort`, on a free port. */
export async function startFirestoreProxy(emulatorPort: number) {
  const server = createServer();
  const sessions: Http2Session[] = [];
  const openUpstreams = new Set<ClientHttp2Stream>();

  server.on('session', clientSession => {
    const upstreamSession = connect(`http://${LOOPBACK_HOST}:${emulatorPort}`);
    sessions.push(clientSession, upstreamSession);
    clientSession.on('stream', (client, headers) => {
      const upstream = upstreamSession.request(headers);
      openUpstreams.add(upstream);
      upstream.on('close', () => openUpstreams.delete(upstream));
      upstream.on('error', error => client.destroy(error));
      // Node reports each reset as an error; the SDK receives it through the stream.
      client.on('error', () => upstream.unpipe().resume());
      forwardMetadata(client, upstream);
      if (headers[':path'] === LISTEN_PATH) {
        forwardListenStream(client, upstream);
      } else {
        client.pipe(upstream).pipe(client);
      }
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** Ends the streams in order, so that the emulator first processes the removal of their targets. */
    async stop() {
      await Promise.all(
        [...openUpstreams].map(upstream => once(upstream.end(), 'close')),
      );
      sessions.forEach(session => session.destroy());
      server.close();
    },
  };
}
