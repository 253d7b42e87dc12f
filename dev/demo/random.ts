import { createHash } from 'node:crypto';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

/** Returns the same id in UUID version 4 format for the same `key`. */
export function deriveUuid(key: string): string {
  return hashKey(key).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
}

/** Returns a Park–Miller generator whose sequence depends only on `seed`. */
export function createRandom(seed: string) {
  let state = (parseInt(hashKey(seed).slice(0, 8), 16) % (MODULUS - 1)) + 1;

  function nextFloat(min = 0, max = 1): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  /** Both bounds are inclusive. */
  function nextInteger(min: number, max: number): number {
    return Math.floor(nextFloat(min, max + 1));
  }

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability: number) => nextFloat() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)],
  };
}

export type Random = ReturnType<typeof createRandom>;
