import {
  constants,
  type ClientHttp2Stream,
  type ServerHttp2Stream,
} from 'node:http2';
import { parse, Reader } from 'protobufjs';
import { createFrameInspector, encodeFrame } from './grpcFrames';

/** The fields of `google.firestore.v1.ListenRequest` that identify a target. */
const ListenRequest = parse(`
  syntax = "proto3";
  message Target { int32 target_id = 5; }
  message ListenRequest {
    string database = 1;
    Target add_target = 2;
    int32 remove_target = 3;
  }
`).root.lookupType('ListenRequest');

/** A ListenResponse consists of exactly one length-delimited field. */
export function validateListenResponse(message: Buffer): void {
  const reader = Reader.create(message);
  reader.uint32();
  reader.bytes();
  if (reader.pos !== message.length) {
    throw new Error('The ListenResponse length differs from its frame length');
  }
}

/** Resets `client` at a corrupt response, and removes its targets from `upstream` when it closes. */
export function forwardListenStream(
  client: ServerHttp2Stream,
  upstream: ClientHttp2Stream,
): void {
  const databasesByTargetId = new Map<number, string>();

  function trackTargets(message: Buffer): void {
    const { database, addTarget, removeTarget } = ListenRequest.decode(message);
    if (addTarget) {
      databasesByTargetId.set(addTarget.targetId, database);
    } else {
      databasesByTargetId.delete(removeTarget);
    }
  }

  function removeTargets(): void {
    for (const [removeTarget, database] of databasesByTargetId) {
      const request = ListenRequest.encode({ database, removeTarget });
      upstream.write(encodeFrame(request.finish()));
    }
  }

  // After this reset the SDK resumes its targets at once. After a corrupt frame it waits a minute.
  function resetClient(): void {
    client.close(constants.NGHTTP2_REFUSED_STREAM);
  }

  const requests = createFrameInspector(trackTargets);
  const responses = createFrameInspector(validateListenResponse);
  // The emulator fails a commit that notifies a closing stream, so `upstream` stays open.
  client.pipe(requests).pipe(upstream, { end: false });
  upstream.pipe(responses).pipe(client);
  responses.on('error', resetClient);
  client.on('end', resetClient);
  client.on('close', () => {
    upstream.unpipe().resume();
    if (upstream.writable) {
      removeTargets();
    }
  });
}
