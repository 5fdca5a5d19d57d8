/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { addMemory, listTitles, readContent, readDetails } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';

import { updateMemory } from '../services/updateMemory';
import { formatMemoryDate } from './memoryDate';

const AUCKLAND = 'Pacific/Auckland';
const LOS_ANGELES = 'America/Los_Angeles';

function createServicesAt(timeZone, localTime) {
  setTimeZone(timeZone);
  const now = new Date(localTime).getTime();
  return createTestServices({ getCurrentTime: () => now });
}

it.each([
  ['1978', '1978', '1978'],
  ['2019-03', 'Mar 2019', 'March 2019'],
  ['1882-02-14', '14 Feb 1882', '14 February 1882'],
  ['1970-01-01', '1 Jan 1970', '1 January 1970'],
])('formats %s to its own precision in Los Angeles', (memoryDate, expectedShort, expectedLong) => {
  setTimeZone(LOS_ANGELES);

  expect(formatMemoryDate(memoryDate, 'short')).toBe(expectedShort);
  expect(formatMemoryDate(memoryDate, 'long')).toBe(expectedLong);
});

it('sorts dates on both sides of 1970 as typed', async () => {
  const services = await createServicesAt(LOS_ANGELES, '2020-01-01T12:00-08:00');
  for (const memoryDate of ['1969-12-31', '1970-01-01', '1882-02-14']) {
    await addMemory(services, { title: memoryDate, memoryDate });
  }

  expect(await listTitles(services, { order: 'timeline' })).toEqual([
    '1970-01-01',
    '1969-12-31',
    '1882-02-14',
  ]);
});

it('accepts today’s date at 08:00 in Auckland', async () => {
  const services = await createServicesAt(AUCKLAND, '2020-01-01T08:00+13:00');

  const id = await addMemory(services, { memoryDate: '2020-01-01' });

  expect((await readDetails(services, id)).memoryDate).toBe('2020-01-01');
});

it('rejects tomorrow’s date at 20:00 in Los Angeles', async () => {
  const services = await createServicesAt(LOS_ANGELES, '2019-12-31T20:00-08:00');

  await expect(addMemory(services, { memoryDate: '2020-01-01' })).rejects.toMatchObject({
    userMessage: "Date can't be in the future",
  });
});

it('keeps a date from Auckland when the memory is retitled in Los Angeles a day behind', async () => {
  const services = await createServicesAt(AUCKLAND, '2020-01-01T08:00+13:00');
  const id = await addMemory(services, { memoryDate: '2020-01-01' });
  setTimeZone(LOS_ANGELES);
  const before = await readContent(services, id);

  await updateMemory(services, id, before, {
    ...before,
    details: { ...before.details, title: 'New year' },
  });

  expect(await readDetails(services, id)).toMatchObject({
    title: 'New year',
    memoryDate: '2020-01-01',
  });
});

it('puts an undated memory in the local month of its creation', async () => {
  const services = await createServicesAt(LOS_ANGELES, '2019-12-31T20:00-08:00');

  await addMemory(services);

  expect(await listTitles(services, { period: '2019-12' })).toEqual(['Card']);
});
