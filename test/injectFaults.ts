import { mapValues, range } from 'es-toolkit';

import { createInMemoryStorage } from './createInMemoryStorage';
import { restartServices, type TestServices } from './createTestServices';
import { relaunchApp } from './draftFixtures';

type FaultMode = (callIndex: number, faultIndex: number) => boolean;

export const FAULT_MODES: [string, FaultMode][] = [
  ['one call fails', (callIndex, faultIndex) => callIndex === faultIndex],
  ['the process ends', (callIndex, faultIndex) => callIndex >= faultIndex],
];

/**
 * Copies what `source` has stored. In `faultyServices`, a file, database or key-value call rejects
 * when `shouldFail` accepts its index; `services` reaches the same copy without faults.
 */
async function injectFaults(source: TestServices, shouldFail: (callIndex: number) => boolean) {
  let callCount = 0;

  function countCall() {
    if (shouldFail(callCount++)) throw new Error(`EIO: injected at callIndex ${callCount - 1}`);
  }

  function wrapMethods(methods) {
    return mapValues(methods, (method) => {
      if (typeof method !== 'function') return method;
      return async (...args) => {
        countCall();
        return method(...args);
      };
    });
  }

  const { getItem, setItem } = createInMemoryStorage();
  for (const key of ['drafts', 'settings']) {
    await setItem(key, await source.keyValueStorage.getItem(key));
  }
  const services = await restartServices(source, {
    keyValueStorage: { getItem, ...wrapMethods({ setItem }) },
  });

  const database = wrapMethods({
    query: services.database.query,
    runTransaction: (work) =>
      services.database.runTransaction(async (transaction) => {
        const result = await work(wrapMethods({ query: transaction.query }));
        // Stands for the COMMIT statement.
        countCall();
        return result;
      }),
  });

  return {
    services: { ...services, keyValueStorage: { getItem, setItem } },
    faultyServices: {
      ...services,
      database,
      files: wrapMethods(services.files),
      externalStorage: wrapMethods(services.externalStorage),
    },
    getCallCount: () => callCount,
  };
}

/**
 * Runs `operation` on a copy of `source` once for each of its storage calls, with a fault at that
 * call, and once without. Lists how each run settled, and what `readState` finds after a relaunch.
 */
export async function listFaultOutcomes<Result, State>(
  source: TestServices,
  faultMode: FaultMode,
  operation: (services: TestServices) => Promise<Result>,
  readState: (services: TestServices, result: Result | undefined) => Promise<State>,
) {
  const faultlessRun = await injectFaults(source, () => false);
  await operation(faultlessRun.faultyServices);

  const outcomes = [];
  for (const faultIndex of range(faultlessRun.getCallCount() + 1)) {
    const run = await injectFaults(source, (callIndex) => faultMode(callIndex, faultIndex));
    const [{ status, value }] = await Promise.allSettled([operation(run.faultyServices)]);
    outcomes.push({ status, state: await readState(await relaunchApp(run.services), value) });
  }
  return outcomes;
}

/** For tests that inject failures, whose causes the app logs. */
export function silenceWarnings() {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
}
