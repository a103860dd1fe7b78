import { expect, type Page } from '@playwright/test';

/** Runs in the page. */
function tooSmall(): string[] {
  const targets = [...document.querySelectorAll('[role=button], [role=tab], [role=radio]')].filter(
    (target) => {
      const { width, height } = target.getBoundingClientRect();
      return width > 0 && Math.round(Math.min(width, height)) < 44;
    },
  );
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] *')].filter(
    (text) => parseFloat(getComputedStyle(text).fontSize) < 12,
  );
  return [...targets, ...texts].map((element) => element.ariaLabel ?? element.textContent ?? '');
}

/** No target is under 44 px, and no text under 12. */
export async function expectLargeEnough(page: Page): Promise<void> {
  expect(await page.evaluate(tooSmall)).toEqual([]);
}
