const PARK_MILLER_MULTIPLIER = 48271;
export const PARK_MILLER_MODULUS = 2 ** 31 - 1;

/** Returns the next state of the Park-Miller generator. */
export function advanceParkMiller(state: number): number {
  return (state * PARK_MILLER_MULTIPLIER) % PARK_MILLER_MODULUS;
}

/** Returns a non-negative integer that is stable for `text`. Not cryptographic. */
export function hashText(text: string): number {
  let hash = 1;
  for (let index = 0; index < text.length; index++) {
    hash = advanceParkMiller(hash + text.charCodeAt(index));
  }
  return hash;
}

/** Returns the element of `options` that `seed` selects; the same seed always selects the same one. */
export function pickByHash<Option>(
  options: readonly Option[],
  seed: string,
): Option {
  const option = options[hashText(seed) % options.length];
  if (option === undefined) {
    throw new RangeError('options must not be empty');
  }
  return option;
}
