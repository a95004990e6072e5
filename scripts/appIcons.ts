import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { lightPalette } from '@/utils/tokens';

import { findChromium } from './lib/chromium';
import { main } from './lib/run';

/** `share` is the mascot's part of the side. Android crops an adaptive icon to its middle 61%. */
const ICONS = [
  { name: 'icon', side: 1024, share: 0.78, ground: lightPalette.mint },
  { name: 'adaptive-icon', side: 1024, share: 0.52, ground: 'transparent' },
  { name: 'splash', side: 512, share: 0.7, ground: 'transparent' },
  { name: 'favicon', side: 64, share: 0.95, ground: lightPalette.mint },
];

main(async () => {
  const mascot = readFileSync('assets/mascot/greet.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, side, share, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
      svg { width: ${side * share}px; height: auto }
    </style>${mascot}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
