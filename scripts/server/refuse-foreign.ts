// The local servers hold the key, and any page open in the developer's browser
// can send them requests. They answer only their own pages, and phones.
import type { IncomingMessage, Server } from 'node:http';
import { isIP } from 'node:net';

const REFUSAL =
  'HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n' +
  'This server answers only its own pages, at localhost or an IP address.\n';

function isForeign({ headers, socket }: IncomingMessage): boolean {
  const { host = '', origin } = headers;
  // Another site can point its own name at this computer, but not an address.
  const name = host.replace(/:\d+$/, '').replace(/^\[(.*)]$/, '$1');
  if (name !== 'localhost' && !isIP(name)) return true;
  if (origin) {
    const port = socket.localPort;
    const ownHosts = [host, `localhost:${port}`, `127.0.0.1:${port}`];
    return !ownHosts.some((own) => origin === `http://${own}`);
  }
  // An image or a script on another site's page is asked for with no Origin.
  return (
    headers['sec-fetch-site'] === 'cross-site' &&
    headers['sec-fetch-dest'] !== 'document'
  );
}

/** Puts the check ahead of a server's request and WebSocket handlers. */
export function refuseForeignRequests(server: Server): void {
  for (const event of ['request', 'upgrade']) {
    const handlers = server.listeners(event);
    server.removeAllListeners(event);
    for (const handler of handlers) {
      server.on(event, (request: IncomingMessage, ...rest: unknown[]) => {
        if (!isForeign(request)) handler.call(server, request, ...rest);
        else request.socket.on('error', () => {}).end(REFUSAL);
      });
    }
  }
}
