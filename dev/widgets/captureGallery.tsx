/** Writes the gallery page, and a screenshot of each of its sections, to screenshots/widgets/. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';
import { renderToStaticMarkup } from 'react-dom/server';

import { findChromium } from '@/e2e/support/findChromium';

import { GalleryPage } from './GalleryPage';

const OUTPUT_DIRECTORY = path.resolve('screenshots/widgets');

async function captureGallery(): Promise<void> {
  const pagePath = path.join(OUTPUT_DIRECTORY, 'index.html');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(pagePath, `<!doctype html>${renderToStaticMarkup(<GalleryPage />)}`);

  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  await page.goto(pathToFileURL(pagePath).href);
  await page.evaluate(() => document.fonts.ready);
  for (const section of await page.locator('section').all()) {
    await section.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${await section.getAttribute('id')}.png`),
    });
  }

  // Android's widget picker shows these images.
  if (process.argv.includes('--update-previews')) {
    await page.addStyleTag({ content: 'section { background: none !important }' });
    for (const widget of await page.locator('#android-ko-light [data-state=today] [data-size]').all()) {
      const imagePath = `assets/images/widget-preview-${await widget.getAttribute('data-size')}.png`;
      await widget.screenshot({ path: imagePath, omitBackground: true });
    }
  }
  await browser.close();
}

void captureGallery();
