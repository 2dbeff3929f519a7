import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { validateListenResponse } from '../../support/firestoreProxy/forwardListenStream';
import { createFrameInspector } from '../../support/firestoreProxy/grpcFrames';

const HEADER = [0, 0, 0, 0, 4];
const MESSAGE = [0x12, 2, 0x08, 1];

function validateChunks(...chunks: number[][]) {
  const source = Readable.from(chunks.map(bytes => Buffer.from(bytes)));
  return buffer(source.pipe(createFrameInspector(validateListenResponse)));
}

it('passes on a frame that arrives in two chunks', async () => {
  const output = await validateChunks(HEADER, MESSAGE);

  expect([...output]).toEqual([...HEADER, ...MESSAGE]);
});

it('fails on a message without a header', async () => {
  const result = validateChunks(MESSAGE, HEADER);

  await expect(result).rejects.toThrow('frame header is corrupt');
});

it('fails on a header that another header follows', async () => {
  const result = validateChunks(HEADER, HEADER, MESSAGE);

  await expect(result).rejects.toThrow('differs from its frame length');
});
