import { expect, type Page } from '@playwright/test';

/** On the import screen: pastes cells, and waits for their preview. */
export async function pasteCells(page: Page, text: string): Promise<void> {
  await page.getByLabel('Cells from a spreadsheet').fill(text);
  await page.getByRole('button', { name: 'Read the cells' }).click();
  await expect(page.getByRole('heading', { name: 'Is this right?' })).toBeVisible();
}

export async function finishImport(page: Page, button = 'Publish'): Promise<void> {
  await page.getByRole('button', { name: button, exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Is this right?' })).toBeHidden();
}

export async function importCells(page: Page, text: string, button?: string): Promise<void> {
  await pasteCells(page, text);
  await finishImport(page, button);
}
