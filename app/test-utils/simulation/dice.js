import fc from 'fast-check';

/** Random choices that a seed repeats. */
export function dice(seed) {
  const stream = fc.sample(fc.noBias(fc.infiniteStream(fc.noBias(fc.nat(999_999)))), { seed, numRuns: 1 })[0];
  const roll = () => stream.next().value / 1e6;
  const below = (limit) => Math.floor(roll() * limit);
  return {
    below,
    chance: (share) => roll() < share,
    pick: (options) => options[below(options.length)],
    /** One of `[weight, option]` pairs. */
    weighted(options) {
      let left = roll() * options.reduce((sum, [weight]) => sum + weight, 0);
      return options.find(([weight]) => (left -= weight) < 0)[1];
    },
  };
}
