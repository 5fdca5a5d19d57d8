import { randomUUID } from 'node:crypto';

import { createTemporaryDirectory } from '@test/node/createTemporaryDirectory';
import { createNodeHttpClient } from '@test/sync/createNodeHttpClient';
import { listServerFiles, startWebDavServer } from '@test/sync/startWebDavServer';

import { verifyWebDavAccount } from './verifyWebDavAccount';

let server;

function verifyAccount({ path = '/', ...credentials } = {}) {
  const httpClient = createNodeHttpClient(createTemporaryDirectory());
  const url = new URL(path, server.account.url).href;
  return verifyWebDavAccount(
    { httpClient, createId: randomUUID },
    { ...server.account, url, ...credentials },
  );
}

afterEach(() => server.stop());

it.each([
  ['/', '/'],
  ['/', '/remote.php/dav/files/clara/'],
  ['/remote.php/dav/', '/remote.php/dav/files/clara/'],
  ['/apps/files/files/12/', '/remote.php/dav/files/clara/'],
  ['/nextcloud/index.php/login/', '/nextcloud/remote.php/dav/files/clara/'],
  ['/', '/remote.php/webdav/'],
])('resolves the path %s to the collection %s', async (path, rootPath) => {
  server = await startWebDavServer({ rootPath });

  expect(await verifyAccount({ path })).toEqual(server.account);
});

it('leaves no test file behind', async () => {
  server = await startWebDavServer();

  await verifyAccount();

  expect(listServerFiles(server)).toEqual([]);
});

it('accepts an account whose quota is full', async () => {
  server = await startWebDavServer({ quotaByteCount: 1 });

  expect(await verifyAccount()).toEqual(server.account);
});

it('stops after one request with a wrong password', async () => {
  server = await startWebDavServer();

  await expect(verifyAccount({ password: 'wrong' })).rejects.toMatchObject({
    reason: 'wrongPassword',
  });
  expect(server.requests).toHaveLength(1);
});

it('rejects a web site that has no WebDAV', async () => {
  server = await startWebDavServer();
  server.interceptRequest = (_request, response) => response.writeHead(404).end();

  await expect(verifyAccount()).rejects.toMatchObject({ reason: 'notWebDav' });
});

it('rejects a read-only collection', async () => {
  server = await startWebDavServer();
  server.interceptRequest = ({ method }, response) =>
    method !== 'PROPFIND' && response.writeHead(405).end();

  await expect(verifyAccount()).rejects.toMatchObject({ reason: 'forbidden' });
});

it('rejects a server that drops the connection', async () => {
  server = await startWebDavServer();
  server.interceptRequest = ({ socket }) => socket.destroy();

  await expect(verifyAccount()).rejects.toMatchObject({ reason: 'unreachable' });
});
