import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `requestListener` and resolves to `{ port, close }`. `close` also ends open connections. */
export async function startHttpServer(requestListener, { port, host }) {
  // Without a keep-alive timeout, the server never closes a connection that a client is reusing.
  const server = createServer({ keepAliveTimeout: 0 }, requestListener).listen(port, host);
  await once(server, 'listening');

  async function closeServer() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }
  return { port: server.address().port, close: closeServer };
}
