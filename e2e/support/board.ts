import type { Plan } from '@crew-travel/contract/plan/plan';
import { expect, type Locator, type Page } from '@playwright/test';
import { freshEmail, type Member } from '../../server/testing/testTeam';

export const boardPath = (weekendId: string): string => `/office/weekends/${weekendId}`;

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

/** The topmost sheet or question. */
export const dialog = (page: Page): Locator => page.getByRole('dialog');

export const field = (page: Page, label: string): Locator =>
  page.getByRole('textbox', { name: label, exact: true });

export const boardRow = (page: Page, text: string): Locator =>
  page.getByTestId('board-item').filter({ hasText: text, visible: true });

export async function livePlan(office: Member, weekendId: string): Promise<Plan> {
  return (await office.get(`/weekends/${weekendId}/plan`)).plan;
}

/** Adds people who have not been invited yet, and gives their ids. */
export async function addGroup(office: Member, group: string, names: string[]): Promise<string[]> {
  const ids: string[] = [];
  for (const displayName of names) {
    ids.push(
      (await office.post('/people', { email: freshEmail(), displayName, role: 'crew', groups: [group] })).id,
    );
  }
  return ids;
}

export async function pickPerson(page: Page, label: string, name: string): Promise<void> {
  await button(page, `${label}: Choose a person`).click();
  await field(page, 'Search people').filter({ visible: true }).fill(name);
  await button(dialog(page), new RegExp(`^${name}`)).click();
  await expect(dialog(page)).toBeHidden();
}
