import { subscribe } from 'node:diagnostics_channel';
import { rmSync } from 'node:fs';
import type { Server } from 'node:http';
import { join } from 'node:path';
import type { Settings } from '../../src/shell/settings';
import { feedProxy, type Middleware } from './feed-proxy';
import { refuseForeignRequests } from './refuse-foreign';

const EXPO_LOG = join(__dirname, '../../.expo/dev/logs/start.log');

/**
 * Expo answers for the manifest, which holds the key, ahead of any middleware
 * of ours, and never hands over its server. Node's channel for new connections
 * reveals the server before the first request is read.
 */
function guardExpoServer(): void {
  const guarded = new WeakSet<Server>();
  subscribe('net.server.socket', (message) => {
    const { server } = (message as { socket: { server: Server } }).socket;
    if (guarded.has(server)) return;
    guarded.add(server);
    refuseForeignRequests(server);
  });
}

/** Metro's `enhanceMiddleware`: adds the forwarder, and keeps the key in. */
export const enhanceDevServer =
  (settings: Settings) =>
  (metro: Middleware): Middleware => {
    guardExpoServer();
    // A bare `npx expo start` copies `.env` into this log before any code of
    // ours runs, and again whenever the file changes.
    rmSync(EXPO_LOG, { force: true });
    const proxy = feedProxy(settings);
    return (request, response, next) =>
      proxy(request, response, () => metro(request, response, next));
  };
