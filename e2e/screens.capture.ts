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

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale });

    for (const [name, showScene] of listScenes()) {
      test(name, async ({ app, page }) => {
        async function captureVariant(variant: string): Promise<void> {
          await waitForLayout(page);
          await page.screenshot({ path: `screenshots/${name}.${language}.${variant}.png` });
        }

        await showScene(app);
        for (const viewport of VIEWPORTS) {
          await page.setViewportSize(viewport);
          for (const colorScheme of ['dark', 'light'] as const) {
            await page.emulateMedia({ colorScheme });
            await captureVariant(`${colorScheme}.${viewport.width}`);
          }
        }

        const [{ width, height }] = VIEWPORTS;
        await page.setViewportSize({ width, height });
        await waitForLayout(page);
        const hiddenHeight = await measureHiddenHeight(page);
        if (hiddenHeight > 0) {
          await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT) });
          await captureVariant('full');
        }
      });
    }
  });
}
