import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { join } from 'node:path';
import { v2 as webdav } from 'webdav-server';

import { APP_DIRECTORY_NAME } from '@/features/sync/drive/webdav/webDavAddress';
import type { WebDavAccount } from '@/features/sync/types';

import { createTemporaryDirectory } from '../node/createTemporaryDirectory';

export interface WebDavServer {
  account: WebDavAccount;
  /** The local directory that holds the app's cloud files. */
  appDirectory: string;
  /** The method and path of every request so far. */
  requests: string[];
  maxConcurrentRequestCount: number;
  /** Returns a truthy value for a request that it has handled. */
  interceptRequest?(request: IncomingMessage, response: ServerResponse): unknown;
  stop(): Promise<void>;
}

interface ServerOptions {
  /** The URL path of the collection. Any other path is answered like a plain web server. */
  rootPath?: string;
  quotaByteCount?: number;
}

export function createLoopbackAccount(port: number, rootPath = '/'): WebDavAccount {
  const url = `https://127.0.0.1:${port}${rootPath}`;
  return { provider: 'webdav', url, userName: 'clara', password: 'secret' };
}

/** Lists the path of every file in the app's cloud directory. */
export function listServerFiles({ appDirectory }: WebDavServer): string[] {
  return readdirSync(appDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(appDirectory, path)).isFile())
    .sort();
}

/** Serves a temporary directory with the `webdav-server` package on loopback. */
export async function startWebDavServer(options: ServerOptions = {}): Promise<WebDavServer> {
  const { rootPath = '/', quotaByteCount } = options;
  const directory = createTemporaryDirectory();
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const account = createLoopbackAccount(httpServer.address().port, rootPath);

  const users = new webdav.SimpleUserManager();
  users.addUser(account.userName, account.password);
  const webDavHandler = new webdav.WebDAVServer({
    version: 'test',
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(users),
    storageManager: quotaByteCount && new webdav.PerUserStorageManager(quotaByteCount),
  });
  webDavHandler.setFileSystemSync(rootPath, new webdav.PhysicalFileSystem(directory));
  const server: WebDavServer = {
    account,
    appDirectory: join(directory, APP_DIRECTORY_NAME),
    requests: [],
    maxConcurrentRequestCount: 0,
    async stop() {
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };

  let openRequestCount = 0;
  httpServer.on('request', (request, response) => {
    server.requests.push(`${request.method} ${request.url}`);
    openRequestCount += 1;
    server.maxConcurrentRequestCount = Math.max(server.maxConcurrentRequestCount, openRequestCount);
    response.on('close', () => (openRequestCount -= 1));

    if (server.interceptRequest?.(request, response)) return;
    if (!request.url.startsWith(rootPath)) response.writeHead(405).end();
    else webDavHandler.executeRequest(request, response);
  });
  return server;
}
