import { describeLastSuccess, describeStatus } from './describeStatus';

it.each([
  [{ state: 'off' }, 'Off'],
  [{ state: 'syncing' }, 'Syncing'],
  [{ state: 'upToDate' }, 'Up to date'],
  [{ state: 'unavailable', reason: 'offline' }, 'Unavailable – offline'],
  [{ state: 'unavailable', reason: 'noAccount' }, 'Unavailable – no cloud account'],
  [{ state: 'unavailable', reason: 'quotaFull' }, 'Cloud storage full'],
] as const)('describes %j as %j', (status, expectedSummary) => {
  expect(describeStatus(status).summary).toBe(expectedSummary);
});

it.each([
  [new Date(2027, 0, 9, 0, 5), 'Last synced today at 00:05'],
  [new Date(2027, 0, 8, 23, 55), 'Last synced yesterday at 23:55'],
  [new Date(2027, 0, 3, 9, 0), 'Last synced 3 Jan 2027 at 09:00'],
])('describes a success at %s', (date, expectedText) => {
  expect(describeLastSuccess(date.getTime(), new Date(2027, 0, 9, 8).getTime())).toBe(expectedText);
});
