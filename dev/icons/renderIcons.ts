/** Renders the PNG files in assets/images from logo.svg. Run with `npx tsx dev/icons/renderIcons.ts`. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '@/e2e/support/findChromium';
import { PALETTES } from '@/lib/theme/palette';

const INK = PALETTES.light.primary;
const AMBER = PALETTES.light.tones.deadline.dot;
const WHITE = '#FFFFFF';

/** `scale` is the logo's share of the image. An adaptive icon's safe zone is a circle of 61%. */
const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.58, color: WHITE, dotColor: AMBER, background: INK },
  { name: 'adaptive-icon', size: 1024, scale: 0.42, color: WHITE, dotColor: AMBER },
  { name: 'monochrome-icon', size: 1024, scale: 0.42, color: WHITE, dotColor: WHITE },
  { name: 'notification-icon', size: 96, scale: 0.88, color: WHITE, dotColor: WHITE },
  { name: 'splash-icon', size: 512, scale: 1, color: INK, dotColor: AMBER },
  { name: 'splash-icon-dark', size: 512, scale: 1, color: PALETTES.dark.primary, dotColor: AMBER },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/images/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, scale, color, dotColor, background = 'transparent' } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
        svg { width: ${size * scale}px; color: ${color}; --dot-color: ${dotColor} }
      </style>${logo}`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
