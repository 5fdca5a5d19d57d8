import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, stat } from 'node:fs/promises';
import { request, type IncomingMessage, type RequestOptions } from 'node:http';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { HttpClient } from '@/features/sync/drive/webdav/types';

// The app accepts HTTPS only, and the test servers listen for plain HTTP on loopback.
function getLoopbackUrl(url: string): string {
  if (new URL(url).hostname !== '127.0.0.1') throw new Error(`url is ${url}; expected loopback`);
  return url.replace(/^https:/, 'http:');
}

// Follows redirects with every header, which is the worst that a native transfer could do.
async function streamRequest(
  url: string,
  options: RequestOptions,
  bodyPath?: string,
): Promise<IncomingMessage> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const clientRequest = request(getLoopbackUrl(url), options, resolve).on('error', reject);
    if (bodyPath) pipeline(createReadStream(bodyPath), clientRequest).catch(reject);
    else clientRequest.end();
  });
  const { location } = response.headers;
  return location ? streamRequest(location, options, bodyPath) : response;
}

export function createNodeHttpClient(rootDirectory: string): HttpClient {
  return {
    fetch: (url, init) => (globalThis.nodeFetch ?? fetch)(getLoopbackUrl(url), init),
    async uploadFile(url, source, options) {
      const path = join(rootDirectory, source);
      const headers = { ...options.headers, 'Content-Length': (await stat(path)).size };
      const response = await streamRequest(url, { ...options, method: 'PUT', headers }, path);
      return response.resume().statusCode;
    },
    async downloadFile(url, destination, options) {
      const path = join(rootDirectory, destination);
      await mkdir(dirname(path), { recursive: true });
      const response = await streamRequest(url, options);
      if (response.statusCode !== 200)
        throw new Error(`response has status ${response.statusCode}`);
      await pipeline(response, createWriteStream(path));
    },
  };
}
