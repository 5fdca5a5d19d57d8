import type { StoredPath } from '@/lib/services/fileStorage';

export interface TransferOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** `uploadFile` and `downloadFile` stream between the disk and the network. */
export interface HttpClient {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Sends a PUT and resolves with its status, whatever it is. */
  uploadFile(url: string, source: StoredPath, options: TransferOptions): Promise<number>;
  /** Rejects unless the status is 2xx. */
  downloadFile(url: string, destination: StoredPath, options: TransferOptions): Promise<void>;
}

export interface WebDavDependencies {
  httpClient: HttpClient;
  createId(): string;
  signal?: AbortSignal;
}
