const HEADING_MARKER = /^##\s*/;

interface ArticleBlock {
  isHeading: boolean;
  text: string;
}

/** Splits an entry's `body` into its first paragraph and the blocks after it. */
export function parseArticle(body: string): {
  summary: string;
  blocks: ArticleBlock[];
} {
  const [firstBlock, ...blocks] = body
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(line => ({
      isHeading: HEADING_MARKER.test(line),
      text: line.replace(HEADING_MARKER, ''),
    }));
  return { summary: firstBlock?.text ?? '', blocks };
}

export function hasSections(body: string): boolean {
  return parseArticle(body).blocks.some(block => block.isHeading);
}
