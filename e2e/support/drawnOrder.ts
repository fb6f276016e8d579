import type { Locator } from '@playwright/test';

/** The given pieces of an element's text, in the order they are drawn from left to right. */
export const drawnOrder = (locator: Locator, pieces: string[]) =>
  locator.evaluate((element, wanted) => {
    const leftOf = (piece: string) => {
      const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      while (!texts.nextNode().textContent.includes(piece));
      const start = texts.currentNode.textContent.indexOf(piece);
      const range = new Range();
      range.setStart(texts.currentNode, start);
      range.setEnd(texts.currentNode, start + piece.length);
      return range.getBoundingClientRect().left;
    };
    return wanted.toSorted((first, second) => leftOf(first) - leftOf(second));
  }, pieces);
