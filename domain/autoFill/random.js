/**
 * Returns a seeded linear congruential generator.
 * @param {number} seed
 * @returns {() => number} Returns a number in [0, 1).
 */
export function createRandomGenerator(seed) {
  let state = seed | 0;
  return function getRandom() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (state >>> 0) / 2 ** 32;
  };
}

/** Returns a random element of `array`, which must not be empty. */
export function sampleElement({ getRandom }, array) {
  return array[Math.floor(getRandom() * array.length)];
}
