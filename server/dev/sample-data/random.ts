import { createHash } from 'node:crypto';

export interface Random {
  /** A number in [min, max). */
  pickNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickBoolean(probability: number): boolean;
}

/** The same `seed` gives the same sequence, so the sample data is reproducible. */
export function createRandom(seed: string): Random {
  const MODULUS = 2 ** 31 - 1;
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;

  function pickNumber(min: number, max: number): number {
    // The Park-Miller generator.
    state = (state * 48_271) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    pickNumber,
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(pickNumber(0, items.length))] as Item,
    pickBoolean: (probability) => pickNumber(0, 1) < probability,
  };
}
