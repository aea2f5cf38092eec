import type { Page } from '@playwright/test';

import { test } from './support/fixtures';
import { listScenes, waitForLayout } from './support/scenes';

const LOCALES = { ko: 'ko-KR', en: 'en-US' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
] as const;
const MAX_FULL_HEIGHT = 2600;

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = Array.from(document.querySelectorAll('div')).filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

async function captureScreen(page: Page, fileName: string): Promise<void> {
  await waitForLayout(page);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** Captures a scrolling screen whole, in a viewport tall enough for it. */
async function captureFullHeight(page: Page, fileName: string): Promise<void> {
  const [{ width, height }] = VIEWPORTS;
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
  const hiddenHeight = await measureHiddenHeight(page);
  if (hiddenHeight === 0) return;
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT) });
  await captureScreen(page, fileName);
}

// A scene runs once per colour scheme, because an action sheet keeps the colours with which it opened.
for (const [language, locale] of Object.entries(LOCALES)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${language} ${colorScheme}`, () => {
      test.use({ locale, colorScheme });

      for (const [name, showScene] of listScenes()) {
        test(name, async ({ app, page }) => {
          await showScene(app);
          for (const viewport of VIEWPORTS) {
            await page.setViewportSize(viewport);
            await captureScreen(page, `${name}.${language}.${colorScheme}.${viewport.width}`);
          }
          if (colorScheme === 'light') await captureFullHeight(page, `${name}.${language}.full`);
        });
      }
    });
  }
}
