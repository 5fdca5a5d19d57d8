import { mapValues } from 'es-toolkit';

import { createInMemoryStorage } from '../createInMemoryStorage';
import { restartServices, type TestServices } from '../createTestServices';

/**
 * Copies the archive and drafts of `source`. In `faultyServices`, a file, database or key-value
 * call rejects when `shouldFail` accepts its index; `services` reaches the same copy without faults.
 */
export async function injectFaults(
  source: TestServices,
  shouldFail: (callIndex: number) => boolean,
) {
  let callCount = 0;

  function countCall() {
    if (shouldFail(callCount++)) throw new Error(`ENOSPC: injected at callIndex ${callCount - 1}`);
  }

  function wrapMethods(methods) {
    return mapValues(methods, (method) => async (...args) => {
      countCall();
      return method(...args);
    });
  }

  const { getItem, setItem } = createInMemoryStorage();
  await setItem('drafts', await source.keyValueStorage.getItem('drafts'));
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
    faultyServices: { ...services, database, files: wrapMethods(services.files) },
    getCallCount: () => callCount,
  };
}
