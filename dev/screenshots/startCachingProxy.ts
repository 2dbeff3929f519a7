import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { memoize } from 'es-toolkit';
import { LOOPBACK_HOST } from '../emulators/emulatorSuites';
import { METRO_ORIGIN } from '../metroAddress';

const PHONE_BUNDLE_PATH = '/dev/preview/phone.bundle?platform=web&dev=true';

const fetchFromMetro = memoize(async (requestPath: string) => {
  const response = await fetch(METRO_ORIGIN + requestPath).catch(cause => {
    throw new Error(
      `Metro does not answer at ${METRO_ORIGIN}. Start \`npm run dev\` first.`,
      { cause },
    );
  });
  return {
    status: response.status,
    contentType:
      response.headers.get('content-type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
});

/** Serves each of Metro's responses from memory, so that an edit cannot change a running capture. */
export async function startCachingProxy() {
  const bundle = await fetchFromMetro(PHONE_BUNDLE_PATH);
  if (bundle.status !== 200) {
    const { message } = JSON.parse(bundle.body.toString());
    throw new Error(`Metro cannot build the preview: ${message}`);
  }

  const server = createServer(async ({ url = '/' }, response) => {
    const { status, contentType, body } = await fetchFromMetro(
      url.replace(/\?settings=.*/, ''),
    );
    response
      .writeHead(status, {
        'content-type': contentType,
        'cache-control': 'max-age=3600',
      })
      .end(body);
  });
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
