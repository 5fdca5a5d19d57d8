import { createHash } from 'node:crypto';

export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  getFraction(): number;
  pickItem<Item>(items: Item[]): Item | undefined;
  createUuid(): string;
}

export function createRandom(seed: number): Random {
  let callCount = 0;
  const createDigest = (): Buffer => createHash('md5').update(`${seed} ${callCount++}`).digest();
  const getFraction = (): number => createDigest().readUInt32BE() / 2 ** 32;
  return {
    getFraction,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
    createUuid: () =>
      createDigest()
        .toString('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
