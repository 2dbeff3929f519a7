const MAX_EXCERPT_LENGTH = 140;

/** Shortens `text` to one line of at most 140 code points, without splitting a surrogate pair. */
export function createExcerpt(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  return codePoints.length > MAX_EXCERPT_LENGTH
    ? `${codePoints.slice(0, MAX_EXCERPT_LENGTH - 1).join('')}…`
    : codePoints.join('');
}
