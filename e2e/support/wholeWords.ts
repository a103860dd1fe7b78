import { expect, type Page } from '@playwright/test';

/** Runs in the page. A word that lies on two lines was given less room than it needs. */
function brokenWords(): string[] {
  const broken: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (text.parentElement?.closest('[aria-hidden=true]')) continue;
    // Longer runs are addresses and codes, which may break anywhere.
    for (const { 0: word, index } of (text.textContent ?? '').matchAll(/(?<=^|\s)[\w.]{2,14}(?=\s|$)/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set(
        [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
      );
      if (lines.size > 1) broken.push(word);
    }
  }
  return broken;
}

export async function expectWholeWords(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(brokenWords)).toEqual([]);
}
