const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

/** Returns a non-negative integer that is stable for `text`. Not cryptographic. */
export function hashText(text: string): number {
  let hash = 1;
  for (let index = 0; index < text.length; index++) {
    hash = ((hash + text.charCodeAt(index)) * MULTIPLIER) % MODULUS;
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
