import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { createTestServices } from '@test/createTestServices';
import { createNodeHttpClient } from '@test/sync/createNodeHttpClient';
import { listServerFiles, startWebDavServer } from '@test/sync/startWebDavServer';

import { createWebDavDrive } from './createWebDavDrive';

const SOURCE = 'documents/source';
const OPERATIONS = {
  listFiles: (drive) => drive.listFiles('images'),
  readFile: (drive) => drive.readFile('images/file'),
  writeFile: (drive) => drive.writeFile('images/file', 'text'),
  uploadFile: (drive) => drive.uploadFile('images/file', SOURCE, 4),
  downloadFile: (drive) => drive.downloadFile('images/file', 'cache/file', 4),
  deleteFile: (drive) => drive.deleteFile('images/file'),
};
const OPERATION_NAMES = Object.keys(OPERATIONS);

let server, smallServer, httpClient;

function createDrive(account = server.account, dependencies = {}) {
  return createWebDavDrive({ httpClient, createId: randomUUID, ...dependencies }, account);
}

beforeEach(async () => {
  const services = await createTestServices();
  await services.files.writeBytes(SOURCE, Buffer.from('data'));
  httpClient = createNodeHttpClient(services.rootDirectory);
  server = await startWebDavServer();
  smallServer = await startWebDavServer({ quotaByteCount: 500 });
});

afterEach(async () => {
  jest.useRealTimers();
  await Promise.all([server.stop(), smallServer.stop()]);
});

it.each(OPERATION_NAMES)('%s does not follow a redirect to another host', async (name) => {
  const headers = { Location: smallServer.account.url.replace('https:', 'http:') };
  server.interceptRequest = (_request, response) => response.writeHead(307, headers).end();

  await expect(OPERATIONS[name](createDrive())).rejects.toMatchObject({ reason: 'redirected' });
  expect(smallServer.requests).toEqual([]);
});

it.each(OPERATION_NAMES)('%s times out when the server does not answer', async (name) => {
  jest.useFakeTimers();
  httpClient.fetch = (_url, { signal }) =>
    once(signal, 'abort').then(() => Promise.reject(signal.reason));

  const outcome = OPERATIONS[name](createDrive()).catch((error) => error);
  await jest.advanceTimersByTimeAsync(180_000);

  expect(await outcome).toMatchObject({ reason: 'unreachable' });
});

it('stops a pending request when the signal aborts', async () => {
  const controller = new AbortController();
  server.interceptRequest = () => {
    controller.abort();
    return true;
  };
  const drive = createDrive(server.account, { signal: controller.signal });

  await expect(drive.listFiles('images')).rejects.toMatchObject({ reason: 'cancelled' });
});

it('sends a password outside Latin-1 as UTF-8', async () => {
  let authorization;
  server.interceptRequest = (request, response) => {
    authorization = request.headers.authorization;
    return response.writeHead(404).end();
  };

  await createDrive({ ...server.account, password: 'pa:ss wörd密码' }).listFiles('images');

  expect(authorization).toBe(`Basic ${Buffer.from('clara:pa:ss wörd密码').toString('base64')}`);
});

it('lists files with their sizes, and no directories', async () => {
  const drive = createDrive();
  await drive.writeFile('images/file', 'Zoë');
  await drive.writeFile('images/00/nested', 'text');

  expect(await drive.listFiles('images')).toEqual([{ name: 'file', byteCount: 4 }]);
});

it('does not read a web page as an empty directory', async () => {
  server.interceptRequest = (_request, response) => response.end('<html>Sign in to Wi-Fi</html>');

  await expect(createDrive().listFiles('records')).rejects.toMatchObject({ reason: 'notWebDav' });
});

it('repeats a write whose temporary file another device has deleted', async () => {
  server.interceptRequest = ({ method, url }) => {
    if (method !== 'MOVE') return;
    rmSync(join(server.appDirectory, '..', url));
    server.interceptRequest = undefined;
  };

  await createDrive().writeFile('records/file', 'text');

  expect(listServerFiles(server)).toEqual(['records/file']);
});

it('keeps an existing file when the same path is written again', async () => {
  const drive = createDrive();
  await drive.writeFile('images/file', 'first');

  await drive.writeFile('images/file', 'second');

  expect(await drive.readFile('images/file')).toBe('first');
  expect(listServerFiles(server)).toEqual(['images/file']);
});

it('does not give its final name to an upload of the wrong size', async () => {
  await expect(createDrive().uploadFile('images/file', SOURCE, 5)).rejects.toThrow('expected 5');

  expect(listServerFiles(server)).not.toContain('images/file');
});

it('refuses a text file above 64 MB before reading its body', async () => {
  server.interceptRequest = (_request, response) => {
    response.writeHead(200, { 'Content-Length': 65 * 1024 * 1024 }).flushHeaders();
    return true;
  };

  await expect(createDrive().readFile('file')).rejects.toMatchObject({ reason: 'corruptSnapshot' });
});

it('reports a full quota', async () => {
  const write = createDrive(smallServer.account).writeFile('images/file', 'x'.repeat(1000));

  await expect(write).rejects.toMatchObject({ reason: 'quotaFull' });
});

it.each([
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'The certificate for this server is invalid.',
])('reports an untrusted certificate for %j', async (message) => {
  httpClient.fetch = () => Promise.reject(new Error(message));

  await expect(createDrive().listFiles('records')).rejects.toMatchObject({
    reason: 'untrustedCertificate',
  });
});
