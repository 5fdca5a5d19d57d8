import pLimit from 'p-limit';

import { throwIfCancelled } from '../../SyncError';
import type { WebDavAccount } from '../../types';
import { MAX_CONCURRENCY } from '../../utils/mapConcurrently';
import { assertNoRedirect, assertSuccess, createTransportError } from './httpErrors';
import type { TransferOptions, WebDavDependencies } from './types';

const BASE_TIMEOUT_MS = 30_000;
const MIN_BYTES_PER_MS = 10;

export interface RequestOptions {
  headers?: Record<string, string>;
  body?: string;
  /** The expected size of the request or response body, which extends the timeout. */
  byteCount?: number;
  /** Error statuses that the caller handles. */
  allowedStatuses?: number[];
  /** Returns the result's `text`. */
  readBody?: (response: Response) => Promise<string>;
}

export interface WebDavConnection {
  /** Never follows a redirect, so the password reaches no other host. */
  sendRequest(
    method: string,
    url: string,
    options?: RequestOptions,
  ): Promise<{ status: number; text: string }>;
  /** Runs `transfer` with the credentials, a timeout and the concurrency limit. */
  runTransfer<Result>(
    url: string,
    byteCount: number,
    transfer: (options: TransferOptions) => Promise<Result>,
  ): Promise<Result>;
}

// btoa accepts Latin-1 only, so the credentials are encoded as UTF-8 first.
function createAuthorizationHeader({ userName, password }: WebDavAccount): string {
  const bytes = new TextEncoder().encode(`${userName}:${password}`);
  return `Basic ${btoa(String.fromCharCode(...bytes))}`;
}

export function createWebDavConnection(
  { httpClient, signal }: WebDavDependencies,
  account: WebDavAccount,
): WebDavConnection {
  const limit = pLimit(MAX_CONCURRENCY);
  const headers = {
    Authorization: createAuthorizationHeader(account),
    'Cache-Control': 'no-store',
    'Content-Type': 'application/octet-stream',
  };

  const runTransfer: WebDavConnection['runTransfer'] = (url, byteCount, transfer) =>
    limit(async () => {
      throwIfCancelled(signal);
      const controller = new AbortController();
      const abortTransfer = (): void => controller.abort();
      const timer = setTimeout(abortTransfer, BASE_TIMEOUT_MS + byteCount / MIN_BYTES_PER_MS);
      signal?.addEventListener('abort', abortTransfer);
      try {
        return await transfer({ headers, signal: controller.signal });
      } catch (error) {
        // Stops the download of a response body that was refused unread.
        abortTransfer();
        throwIfCancelled(signal);
        throw createTransportError(error, url);
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortTransfer);
      }
    });

  const sendRequest: WebDavConnection['sendRequest'] = (method, url, options = {}) =>
    runTransfer(url, options.byteCount ?? 0, async (transfer) => {
      const response = await httpClient.fetch(url, {
        method,
        headers: { ...transfer.headers, ...options.headers },
        body: options.body,
        signal: transfer.signal,
        credentials: 'omit',
        redirect: 'manual',
      });
      assertNoRedirect(response, url);
      const { status } = response;
      const text = await (options.readBody?.(response) ?? response.text());
      if (!options.allowedStatuses?.includes(status)) assertSuccess(status, `${method} ${url}`);
      return { status, text };
    });

  return { sendRequest, runTransfer };
}
