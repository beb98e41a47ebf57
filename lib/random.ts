import { sumValues } from './arrays';

/** Returns a uniform value in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** SplitMix32. Equal seeds give equal sequences. */
export function createSeededRandom(seed: number | string): RandomSource {
  let state = hashText(String(seed));
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let value = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    value = Math.imul(value ^ (value >>> 15), 0x735a2d97);
    return ((value ^ (value >>> 15)) >>> 0) / 2 ** 32;
  };
}

export function shuffleArray<T>(values: readonly T[], random: RandomSource): T[] {
  return values
    .map((value) => ({ value, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ value }) => value);
}

/** Returns undefined when `values` is empty. */
export function pickRandomValue<T>(values: readonly T[], random: RandomSource): T | undefined {
  return values[Math.floor(random() * values.length)];
}

/**
 * Returns `count` evenly spaced values in [0, 1), in random order (systematic sampling). Each value
 * by itself is uniform.
 */
export function drawEvenQuantiles(count: number, random: RandomSource): number[] {
  const offset = random();
  const quantiles = Array.from({ length: count }, (_, index) => (index + offset) / count);
  return shuffleArray(quantiles, random);
}

/**
 * A uniform `quantile` picks with probability proportional to `getWeight`. Returns undefined when
 * `values` is empty.
 */
export function pickWeightedValue<T>(
  values: readonly T[],
  getWeight: (value: T) => number,
  quantile: number,
): T | undefined {
  let remainingWeight = quantile * sumValues(values.map(getWeight));
  for (const value of values) {
    remainingWeight -= getWeight(value);
    if (remainingWeight < 0) return value;
  }
  return values.at(-1);
}
