const MAX_EXCERPT_LENGTH = 50;
/** Words of the scripts that must not break inside a word. */
const WORD = /[\p{Script=Latin}\p{Script=Cyrillic}\d]{2,40}/gu;

function isInScrollingRow(element: Element | null): boolean {
  return (
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInScrollingRow(element.parentElement))
  );
}

function listBrokenWords(node: Node): string[] {
  const range = document.createRange();
  return [...(node.textContent ?? '').matchAll(WORD)]
    .filter(match => {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rects = [...range.getClientRects()].filter(rect => rect.width > 0);
      return new Set(rects.map(rect => rect.top)).size > 1;
    })
    .map(match => match[0]);
}

function inspectTextNode(node: Node, element: HTMLElement): string[] {
  const excerpt = node.textContent?.slice(0, MAX_EXCERPT_LENGTH);
  const { left, right } = element.getBoundingClientRect();
  const container = element.parentElement?.getBoundingClientRect() ?? { right };
  const isOffScreen =
    (left < -1 || right > window.innerWidth + 1) && !isInScrollingRow(element);
  return [
    ...listBrokenWords(node).map(word => `Broken word: ${word}`),
    ...(element.scrollWidth > element.clientWidth + 1
      ? [`Truncated: ${excerpt}`]
      : []),
    ...(isOffScreen || right > container.right + 1
      ? [`Overflowing: ${excerpt}`]
      : []),
  ];
}

/** Lists visible text that is truncated, leaves its container or the screen, or breaks inside a word. */
export function findLayoutProblems(): string[] {
  const problems = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (
      element?.checkVisibility({ opacityProperty: true }) &&
      !element.closest('svg, [aria-hidden="true"]')
    ) {
      inspectTextNode(node, element).forEach(problem => problems.add(problem));
    }
  }
  return [...problems];
}
