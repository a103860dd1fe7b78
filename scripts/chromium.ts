import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findProgram } from './services/programs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome-stable', 'google-chrome', 'chrome.exe'];
const MAC_APPS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const HOW_TO_GET_CHROMIUM = `The browser tests need Chromium or Chrome, and none was found. Do one of these:
  sudo apt-get install chromium        (Debian)
  npx playwright install chromium      (anywhere else)
  set CHROMIUM_PATH to a browser that you already have`;

export function findChromium(): string | undefined {
  const chosen = process.env.CHROMIUM_PATH;
  const candidates = chosen ? [chosen] : [findProgram(NAMES), ...MAC_APPS, chromium.executablePath()];
  return candidates.find((path) => path && existsSync(path));
}

export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(HOW_TO_GET_CHROMIUM);
  return { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] };
}
