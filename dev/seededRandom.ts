const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
/** The first outputs of a small seed are close to 0. */
const DISCARDED_OUTPUT_COUNT = 3;

export type SeededRandom = {
  /** Returns a number between 0 and 1, both excluded. */
  getUniform(): number;
  /** Returns a normally distributed number with mean 0 and standard deviation 1. */
  getNormal(): number;
};

/** The Park-Miller generator. `seed` is a positive integer. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;
  function getUniform(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  for (let index = 0; index < DISCARDED_OUTPUT_COUNT; index++) getUniform();

  return {
    getUniform,
    getNormal: () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform()),
  };
}
