import { isDiskFullError } from '@/shared/utils/errors';

import { SyncError, type FailureReason } from '../../SyncError';

const REASONS_BY_STATUS: Partial<Record<number, FailureReason>> = {
  401: 'wrongPassword',
  403: 'forbidden',
  404: 'notFound',
  405: 'notWebDav',
  429: 'serverBusy',
  501: 'notWebDav',
  503: 'serverBusy',
  507: 'quotaFull',
};

// Native networking errors reach JavaScript as text only.
const CERTIFICATE_PATTERN =
  /certificate|trust anchor|SSLHandshake|SSLPeerUnverified|(SSL|TLS) error/i;

/** `requestName` is the method and path, for the error message. */
export function assertSuccess(status: number, requestName: string): void {
  if (status >= 200 && status < 300) return;
  const reason = REASONS_BY_STATUS[status] ?? 'serverError';
  throw new SyncError(reason, `${requestName} returned status ${status}`);
}

/** A redirect within the host leads to a login page; one to another host is reported as such. */
export function assertNoRedirect(response: Response, url: string): void {
  const location = response.headers.get('Location');
  if (response.status < 300 || response.status >= 400 || location === null) return;
  const { host } = new URL(location, url);
  const reason = host === new URL(url).host ? 'notWebDav' : 'redirected';
  throw new SyncError(reason, `${url} redirects to host ${host}`);
}

/** Classifies the rejection of a request that received no complete response. */
export function createTransportError(cause: unknown, url: string): SyncError {
  if (cause instanceof SyncError) return cause;
  const message = `request to ${url} failed: ${String(cause)}`;
  if (isDiskFullError(cause)) return new SyncError('diskFull', message, { cause });
  const reason = CERTIFICATE_PATTERN.test(String(cause)) ? 'untrustedCertificate' : 'unreachable';
  return new SyncError(reason, message, { cause });
}
