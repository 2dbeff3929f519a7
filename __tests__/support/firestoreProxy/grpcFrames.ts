import { Transform } from 'node:stream';

/** A gRPC frame starts with a compression flag and the message length as a 32-bit integer. */
const HEADER_BYTE_COUNT = 5;
const MAX_MESSAGE_BYTE_COUNT = 2 * 1024 * 1024;

export function encodeFrame(message: Uint8Array): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.writeUInt32BE(message.length, 1);
  return Buffer.concat([header, message]);
}

/** Returns the first frame of `buffer`, or null until it is complete. */
function readFrame(buffer: Buffer): Buffer | null {
  if (buffer.length < HEADER_BYTE_COUNT) {
    return null;
  }
  const messageByteCount = buffer.readUInt32BE(1);
  if (buffer[0] !== 0 || messageByteCount > MAX_MESSAGE_BYTE_COUNT) {
    throw new Error('The gRPC frame header is corrupt');
  }
  const frameByteCount = HEADER_BYTE_COUNT + messageByteCount;
  return buffer.length < frameByteCount
    ? null
    : buffer.subarray(0, frameByteCount);
}

/** Passes on whole frames. Fails at a corrupt header, or when `inspectMessage` throws. */
export function createFrameInspector(
  inspectMessage: (message: Buffer) => void,
): Transform {
  let buffer = Buffer.alloc(0);
  return new Transform({
    transform(chunk, _encoding, callback) {
      buffer = Buffer.concat([buffer, chunk]);
      try {
        for (let frame = readFrame(buffer); frame; frame = readFrame(buffer)) {
          inspectMessage(frame.subarray(HEADER_BYTE_COUNT));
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
