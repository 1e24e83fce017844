import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { refuseForeignRequests } from './refuse-foreign';

export interface LoopbackServer {
  url: string;
  close(): void;
}

/** Serves on 127.0.0.1 only. Port 0 picks a free one. */
export async function listen(
  listener: RequestListener,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer(listener).listen(port, '127.0.0.1');
  refuseForeignRequests(server);
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
