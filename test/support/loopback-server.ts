import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on a free port of the loopback interface. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
