/** Returns reproducible random draws for `seed`, from a linear congruential generator. */
export function createRandom(seed) {
  let state = seed >>> 0;

  function drawRatio() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  /** Both bounds are included. */
  function drawInteger(min, max) {
    return min + Math.floor(drawRatio() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability) => drawRatio() < probability,
    drawElement: (values) => values[drawInteger(0, values.length - 1)],
  };
}
