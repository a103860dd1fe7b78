import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button } from './board';

/** As a phone held upright saves it: 4032 x 3024, with a tag that says to turn it. */
export function phonePhoto(): Promise<Buffer> {
  const lines = [900, 1300, 1700, 2100, 2900].map((x) => `<rect x="${x}" y="800" width="90" height="1400"/>`);
  const drawing = `<svg width="4032" height="3024"><rect width="4032" height="3024" fill="#8a7560"/>
    <rect x="500" y="600" width="3000" height="1800" fill="white"/>${lines.join('')}</svg>`;
  return sharp(Buffer.from(drawing)).jpeg().withMetadata({ orientation: 6 }).toBuffer();
}

export async function chooseFile(
  page: Page,
  source: 'Camera' | 'Library' | 'PDF',
  buffer: Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  const file =
    source === 'PDF'
      ? { name: 'pass.pdf', mimeType: 'application/pdf' }
      : { name: 'photo.jpg', mimeType: 'image/jpeg' };
  await chooser.setFiles({ ...file, buffer });
}

export async function photograph(page: Page): Promise<void> {
  await chooseFile(page, 'Camera', await phonePhoto());
  await button(page, 'Use photo').click();
  await page.getByAltText('The photo to send').waitFor();
}
