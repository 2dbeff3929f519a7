const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a displayed e-mail address wrap at its `@` instead of at an arbitrary letter. */
export function makeAddressWrappable(
  address: string | null | undefined,
): string | undefined {
  return address?.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
