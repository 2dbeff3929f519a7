import { Transform } from 'node:stream';
import { Reader } from 'protobufjs/minimal';

/** A gRPC frame starts with a compression flag and the message length as a 32-bit integer. */
const HEADER_BYTE_COUNT = 5;
const MAX_MESSAGE_BYTE_COUNT = 2 * 1024 * 1024;

/** Returns the first frame of `buffer`, or null until it is complete. Throws if it is corrupt. */
function readFrame(buffer: Buffer): Buffer | null {
  if (buffer.length < HEADER_BYTE_COUNT) {
    return null;
  }
  const messageByteCount = buffer.readUInt32BE(1);
  if (buffer[0] !== 0 || messageByteCount > MAX_MESSAGE_BYTE_COUNT) {
    throw new Error('The gRPC frame header is corrupt');
  }
  const frameByteCount = HEADER_BYTE_COUNT + messageByteCount;
  if (buffer.length < frameByteCount) {
    return null;
  }

  // A ListenResponse consists of exactly one length-delimited field.
  const reader = Reader.create(
    buffer.subarray(HEADER_BYTE_COUNT, frameByteCount),
  );
  reader.uint32();
  reader.bytes();
  if (reader.pos !== messageByteCount) {
    throw new Error('The ListenResponse length differs from its frame length');
  }
  return buffer.subarray(0, frameByteCount);
}

/** Passes on the well-formed frames of a Listen stream, and fails at the first corrupt one. */
export function createListenValidator(): Transform {
  let buffer = Buffer.alloc(0);
  return new Transform({
    transform(chunk, _encoding, callback) {
      buffer = Buffer.concat([buffer, chunk]);
      try {
        for (let frame = readFrame(buffer); frame; frame = readFrame(buffer)) {
          this.push(frame);
          buffer = buffer.subarray(frame.length);
        }
        callback();
      } catch (error) {
        callback(error as Error);
      }
    },
  });
}
