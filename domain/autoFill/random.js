/**
 * Returns a seeded linear congruential generator.
 * @param {number} seed
 * @returns {(count: number) => number} Returns an integer in [0, count).
 */
export function createRandomIndexGenerator(seed) {
  let state = seed | 0;
  return function getRandomIndex(count) {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return Math.floor(((state >>> 0) / 2 ** 32) * count);
  };
}

/** Returns a random element of `array`, which must not be empty. */
export function sampleElement({ getRandomIndex }, array) {
  return array[getRandomIndex(array.length)];
}
