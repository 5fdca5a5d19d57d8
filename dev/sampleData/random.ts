export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction(): number;
  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number;
  pickUniform<Item>(items: Item[]): Item;
  /** Picks the item of rank N with a probability that is roughly proportional to 1 / N. */
  pickZipf<Item>(items: Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: equal seeds give equal sequences. `seed` must be a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    nextFraction,
    nextInteger: (minimum, maximum) =>
      minimum + Math.floor(nextFraction() * (maximum - minimum + 1)),
    pickUniform: (items) => items[Math.floor(nextFraction() * items.length)],
    pickZipf: (items) => items[Math.floor((items.length + 1) ** nextFraction()) - 1],
  };
}
