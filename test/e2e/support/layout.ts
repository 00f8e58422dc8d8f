import type { Locator } from '@playwright/test';

/** Describes each visible text that an ancestor clips, and each amount or word that is broken across lines. */
export function findLayoutFaults(app: Locator): Promise<string[]> {
  return app.evaluate(root => {
    // A glyph's box can exceed its line box by a few pixels without losing ink.
    const TOLERANCE_PX = { horizontal: 1, vertical: 4 };

    function isClipped(textBox: DOMRect, textElement: Element) {
      let isInScrollView = false;
      for (
        let ancestor = textElement;
        ancestor !== root.parentElement;
        ancestor = ancestor.parentElement!
      ) {
        const { overflowX, overflowY } = getComputedStyle(ancestor);
        if (overflowX === 'visible') continue;
        const box = ancestor.getBoundingClientRect();
        isInScrollView ||= overflowY !== 'hidden';
        const horizontalPx = Math.max(
          box.left - textBox.left,
          textBox.right - box.right,
        );
        const verticalPx = Math.max(
          box.top - textBox.top,
          textBox.bottom - box.bottom,
        );
        if (horizontalPx > TOLERANCE_PX.horizontal) return true;
        if (!isInScrollView && verticalPx > TOLERANCE_PX.vertical) return true;
      }
      return false;
    }

    function findMatchRanges(node: Node, pattern: RegExp) {
      return [...node.textContent!.matchAll(pattern)].map(match => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range;
      });
    }

    function countLines(range: Range) {
      return new Set(
        [...range.getClientRects()].map(box => Math.round(box.bottom)),
      ).size;
    }

    function isPlaceholderClipped(input: HTMLInputElement) {
      const { font, paddingLeft, paddingRight } = getComputedStyle(input);
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.font = font;
      const contentWidthPx =
        input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      return context.measureText(input.placeholder).width > contentWidthPx;
    }

    function isVisible(element: Element) {
      return (
        !element.closest('[aria-hidden="true"]') &&
        element.checkVisibility({ opacityProperty: true })
      );
    }

    const faults = [...root.querySelectorAll('input')]
      .filter(input => isVisible(input) && isPlaceholderClipped(input))
      .map(input => `Clipped placeholder: ${input.placeholder}`);
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement!;
      if (element.tagName === 'TEXTAREA' || !isVisible(element)) continue;
      const words = findMatchRanges(node, /\S+/g);
      if (words.some(word => isClipped(word.getBoundingClientRect(), element)))
        faults.push(`Clipped text: ${node.textContent}`);
      const amounts = findMatchRanges(node, /−?₹[\d,.]*\d/g);
      if (amounts.some(amount => countLines(amount) > 1))
        faults.push(`Wrapped amount: ${node.textContent}`);
      const plainWords = findMatchRanges(node, /(?<!\S)[\p{L}\p{M}]+(?!\S)/gu);
      if (plainWords.some(word => countLines(word) > 1))
        faults.push(`Broken word: ${node.textContent}`);
    }
    return faults;
  });
}
