import { z } from 'zod';

import { createInMemoryStorage } from '@test/createInMemoryStorage';

import { loadPersistedStore } from './persistedStore';

const options = {
  key: 'counter',
  formatVersion: 1,
  schema: z.object({ count: z.number() }),
  initialState: { count: 0 },
};

let storage;

beforeEach(() => {
  storage = createInMemoryStorage();
});

it('loads the last of several overlapping saves', async () => {
  const store = await loadPersistedStore(storage, options);

  await Promise.all([1, 2, 3].map((count) => store.saveState({ count })));

  expect((await loadPersistedStore(storage, options)).getState()).toEqual({ count: 3 });
});

it('rejects a save whose write fails', async () => {
  const store = await loadPersistedStore(storage, options);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(store.saveState({ count: 1 })).rejects.toThrow('ENOSPC');
});

it('rejects invalid stored data instead of starting empty', async () => {
  await storage.setItem('counter', '{"formatVersion":1,"state":{"count":"one"}}');

  await expect(loadPersistedStore(storage, options)).rejects.toThrow('count');
});

it('rejects a newer formatVersion', async () => {
  await storage.setItem('counter', '{"formatVersion":2,"state":{"count":1}}');

  await expect(loadPersistedStore(storage, options)).rejects.toThrow(
    'formatVersion of "counter" is 2',
  );
});
