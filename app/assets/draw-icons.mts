// Draws every icon from icon.svg: `npm run icons -w app`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/find-chromium';

const here = (name: string): string => fileURLToPath(new URL(name, import.meta.url));
const svg = readFileSync(here('icon.svg'), 'utf8');

const ROUNDED = 'svg { border-radius: 22.5% }';
// Android crops an adaptive icon to a shape that is only sure to hold the middle 61%.
const SAFE_ZONE = '#ground { display: none } #slips { scale: 0.64; transform-origin: center }';
const ONE_COLOUR = `#slips :is(circle, rect) { fill: #000 }
  #slips .slip { fill: none; stroke: #000; stroke-width: 22 }`;

const ICONS = [
  { file: 'icon.png', size: 1024, css: '' },
  { file: 'adaptive-icon.png', size: 1024, css: SAFE_ZONE },
  { file: 'monochrome-icon.png', size: 1024, css: SAFE_ZONE + ONE_COLOUR },
  { file: 'splash-icon.png', size: 512, css: ROUNDED },
  { file: 'favicon.png', size: 96, css: ROUNDED },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { file, size, css } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  // The App Store refuses an icon with transparency.
  await page.screenshot({ path: here(file), omitBackground: css !== '' });
}
await browser.close();
