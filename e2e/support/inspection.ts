import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Holds what is on screen to WCAG 2.2 AA, as far as a program can. */
export async function expectAccessible(page: Page): Promise<void> {
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
  // Asked again for a moment, because text that is fading in has too little contrast.
  await expect
    .poll(async () => {
      const { violations } = await axe.analyze();
      return violations.flatMap(({ id, help, nodes }) => nodes.map(({ html }) => `${id}: ${help}: ${html}`));
    })
    .toEqual([]);
}

/** Finds words that run off the side of the screen, or that are broken across two lines for lack of room. */
export async function expectWordsWhole(page: Page): Promise<void> {
  const damaged = await page.evaluate(() => {
    const found: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (text.parentElement?.closest('[aria-hidden=true]')) continue;
      for (const { 0: word, index } of text.textContent?.matchAll(/[\p{L}\d:]+/gu) ?? []) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const pieces = [...range.getClientRects()];
        const lines = new Set(pieces.map(({ top }) => top));
        if (lines.size > 1 || pieces.some(({ right }) => right > innerWidth)) found.push(word);
      }
    }
    return found;
  });
  expect(damaged).toEqual([]);
}

/** Saves NAME.png and NAME-dark.png, in SCREENSHOT_DIR or else with the test's results. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOT_DIR ?? test.info().outputDir;
  await page.evaluate(() => document.fonts.ready);
  for (const [colorScheme, suffix] of [
    ['dark', '-dark'],
    ['light', ''],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    await page.screenshot({ path: join(folder, `${name}${suffix}.png`), animations: 'disabled' });
  }
}
