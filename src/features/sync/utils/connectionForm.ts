import { z } from 'zod';

import { syncStrings } from '@/shared/strings/sync';
import { getErrorMessage } from '@/shared/utils/errors';

import { isInsecureAddress, parseAddress } from '../drive/webdav/webDavAddress';
import { SyncError, type FailureReason } from '../SyncError';
import type { WebDavAccount } from '../types';
import { describeStatus } from './describeStatus';

export type ConnectionValues = Record<'address' | 'userName' | 'password', string>;
export type ConnectionErrors = Partial<Record<keyof ConnectionValues | 'form', string>>;

const MAX_FIELD_LENGTH = 500;
const strings = syncStrings.form;

const FIELDS_BY_REASON: Partial<Record<FailureReason, keyof ConnectionValues>> = {
  wrongPassword: 'password',
  unreachable: 'address',
  untrustedCertificate: 'address',
  redirected: 'address',
  notWebDav: 'address',
  forbidden: 'address',
};

function createTextSchema(requiredMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, { error: requiredMessage, abort: true })
    .max(MAX_FIELD_LENGTH, { error: strings.tooLong, abort: true });
}

const connectionSchema = z.object({
  address: createTextSchema(strings.addressRequired)
    .refine((address) => !isInsecureAddress(address), strings.addressInsecure)
    .transform(parseAddress)
    .pipe(z.string(strings.addressInvalid)),
  userName: createTextSchema(strings.userNameRequired),
  password: createTextSchema(strings.passwordRequired),
});

/** Throws a ZodError, which `getConnectionErrors` turns into messages. */
export function parseConnectionValues(values: ConnectionValues): WebDavAccount {
  const { address, ...credentials } = connectionSchema.parse(values);
  return { provider: 'webdav', url: address, ...credentials };
}

/** Places the message for a failed connection attempt at the field that can correct it. */
export function getConnectionErrors(error: unknown): ConnectionErrors {
  if (error instanceof z.ZodError) {
    return Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
  }
  if (!(error instanceof SyncError)) return { form: getErrorMessage(error) };
  const { reason } = error;
  if (reason === 'offline') return { form: strings.offline };
  const { advice } = describeStatus({ state: 'unavailable', reason });
  return { [FIELDS_BY_REASON[reason] ?? 'form']: advice };
}
