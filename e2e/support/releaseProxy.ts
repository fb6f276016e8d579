import { once } from 'node:events';
import { createServer } from 'node:http';

const SCRIPT_HASH = /-(?=[0-9a-f]{32}\.js)/g;

const asNextRelease = (source: string) =>
  source.replace(SCRIPT_HASH, '-next').replaceAll('revision:"', 'revision:"next');

/** Stands before the server. After `release()` every script has a new name, and the old ones are gone. */
export async function startReleaseProxy(serverUrl: string) {
  let released = false;
  const proxy = createServer(async ({ url }, response) => {
    if (released && url.match(SCRIPT_HASH)) return response.writeHead(404).end();
    const reply = await fetch(serverUrl + url.replace('-next', '-'));
    const type = reply.headers.get('content-type');
    const body = Buffer.from(await reply.arrayBuffer());
    response.writeHead(reply.status, { 'content-type': type, 'cache-control': 'no-store' });
    response.end(released && /html|javascript/.test(type) ? asNextRelease(String(body)) : body);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    release() {
      released = true;
    },
    stop: () => proxy.close().closeAllConnections(),
  };
}
