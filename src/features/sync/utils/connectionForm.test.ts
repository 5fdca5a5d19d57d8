import { attempt } from 'es-toolkit';

import { syncStrings } from '@/shared/strings/sync';

import { SyncError } from '../SyncError';
import { getConnectionErrors, parseConnectionValues } from './connectionForm';

const VALUES = { address: 'cloud.example.com', userName: 'clara', password: 'secret' };
const strings = syncStrings.form;

function validateValues(values) {
  const [error] = attempt(() => parseConnectionValues({ ...VALUES, ...values }));
  return getConnectionErrors(error);
}

it.each([
  ['cloud.example.com', 'https://cloud.example.com/'],
  ['  HTTPS://Cloud.Example.com//\n', 'https://cloud.example.com/'],
  ['https:// cloud. example.com', 'https://cloud.example.com/'],
  ['\u200bcloud.example.com\u00a0', 'https://cloud.example.com/'],
  ['nas.example.com:5006/home', 'https://nas.example.com:5006/home/'],
  ['https//cloud.example.com', 'https://cloud.example.com/'],
  ['davs://example.com/dav', 'https://example.com/dav/'],
  ['example.com/My Files', 'https://example.com/My%20Files/'],
  ['example.com/My%20Files/KeepsakeArchive/', 'https://example.com/My%20Files/'],
  ['example.com/apps/files/?dir=/Photos#top', 'https://example.com/apps/files/'],
  ['https://clara:secret@example.com/dav', 'https://example.com/dav/'],
])('reads the address %j as %s', (address, expectedUrl) => {
  expect(parseConnectionValues({ ...VALUES, address }).url).toBe(expectedUrl);
});

it.each([
  [' ', strings.addressRequired],
  ['http://cloud.example.com', strings.addressInsecure],
  ['ftp://cloud.example.com', strings.addressInvalid],
  ['https://', strings.addressInvalid],
  ['clara@example.com', strings.addressInvalid],
  ['example.com:port', strings.addressInvalid],
])('rejects the address %j', (address, expectedMessage) => {
  expect(validateValues({ address })).toEqual({ address: expectedMessage });
});

it('trims pasted credentials', () => {
  const account = parseConnectionValues({ ...VALUES, userName: 'clara ', password: ' se cret\n' });

  expect(account).toMatchObject({ userName: 'clara', password: 'se cret' });
});

it('reports every invalid field', () => {
  expect(validateValues({ userName: '', password: 'x'.repeat(501) })).toEqual({
    userName: strings.userNameRequired,
    password: strings.tooLong,
  });
});

it.each([
  ['wrongPassword', 'password'],
  ['unreachable', 'address'],
  ['serverBusy', 'form'],
] as const)('shows the advice for %s at the %s', (reason, field) => {
  expect(getConnectionErrors(new SyncError(reason, 'request failed'))).toEqual({
    [field]: syncStrings.failures[reason].advice,
  });
});
