import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Starts an HTTP server on a free loopback port. */
export async function startLoopbackServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

/** Adapts a handler of `Request`s without a body to a Node listener. */
export function createListener(handleRequest: (request: Request) => Response): RequestListener {
  return async ({ url, headers }, output) => {
    const request = new Request(`http://127.0.0.1${url}`, { headers: headers as HeadersInit });
    const response = handleRequest(request);
    output.writeHead(response.status, Object.fromEntries(response.headers));
    output.end(await response.text());
  };
}
