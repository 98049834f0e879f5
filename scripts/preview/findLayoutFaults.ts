/**
 * Lists the text that is clipped, leaves its box or overlaps other text, in the topmost
 * layer of the page. It runs in the browser, so it refers to nothing outside itself.
 */
export function findLayoutFaults(): string[] {
  const TOLERANCE = 1.5;
  const layers = document.querySelectorAll(
    '#root, [role=dialog], [data-testid=alert-overlay], [data-testid=iqamah-alert], [data-testid=ramadan-countdown]',
  );
  const walker = document.createTreeWalker(
    layers[layers.length - 1] ?? document.body,
    NodeFilter.SHOW_TEXT,
  );
  const lines: { text: string; paragraph: Element; box: DOMRect }[] = [];
  const faults = new Set<string>();

  while (walker.nextNode()) {
    const text = walker.currentNode.textContent?.trim();
    const element = walker.currentNode.parentElement;
    const paragraph = element?.closest('[dir]');
    if (
      !text ||
      !element?.checkVisibility() ||
      !paragraph ||
      element.closest('[data-testid=ticker-viewport]')
    ) {
      continue;
    }
    // An ellipsis shortens a name on purpose.
    const { textOverflow, webkitLineClamp } = getComputedStyle(paragraph);
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const isShortened =
      textOverflow === 'ellipsis' || webkitLineClamp !== 'none';

    for (const lineBox of isShortened
      ? [paragraph.getBoundingClientRect()]
      : range.getClientRects()) {
      // A line's box is taller than its glyphs, and a wrapped one ends in a space.
      const inset =
        0.22 *
        Math.min(
          lineBox.height,
          1.5 * parseFloat(getComputedStyle(element).fontSize),
        );
      const sideInset = Math.min(inset, 6, lineBox.width / 2);
      const box = new DOMRect(
        lineBox.x + sideInset,
        lineBox.y + inset,
        lineBox.width - 2 * sideInset,
        lineBox.height - 2 * inset,
      );
      let isScrolledOut = false;
      for (
        let parent = paragraph.parentElement;
        parent && !isScrolledOut;
        parent = parent.parentElement
      ) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const bounds = parent.getBoundingClientRect();
        const exceedsWidth =
          box.left < bounds.left - TOLERANCE ||
          box.right > bounds.right + TOLERANCE;
        const exceedsHeight =
          box.top < bounds.top - TOLERANCE ||
          box.bottom > bounds.bottom + TOLERANCE;
        isScrolledOut =
          (exceedsHeight && overflowY === 'auto') ||
          (exceedsWidth && overflowX === 'auto');
        const isBox = overflowX !== 'visible' || parent.hasAttribute('role');
        if (
          isBox &&
          !isScrolledOut &&
          (exceedsWidth || exceedsHeight) &&
          box.width > 0
        ) {
          faults.add(`"${text}" leaves its box`);
        }
      }
      if (!isScrolledOut) {
        lines.push({ text, paragraph, box });
      }
    }
  }

  lines.forEach((first, index) => {
    for (const second of lines.slice(index + 1)) {
      const overlapWidth =
        Math.min(first.box.right, second.box.right) -
        Math.max(first.box.left, second.box.left);
      const overlapHeight =
        Math.min(first.box.bottom, second.box.bottom) -
        Math.max(first.box.top, second.box.top);
      if (
        first.paragraph !== second.paragraph &&
        overlapWidth > TOLERANCE &&
        overlapHeight > TOLERANCE
      ) {
        faults.add(`"${first.text}" overlaps "${second.text}"`);
      }
    }
  });
  return [...faults];
}
