/** Draws every icon of both native projects from the SVG files in assets/icon. */
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { findChromium } = require('./findChromium');
const { ICONS } = require('./nativeChecks/iconList');

const ROOT = path.join(__dirname, '..');

const pageFor = ({ source, scale, ground = 'none', radius = '0', margin = '0' }) => `
  <!doctype html>
  <style>
    div { position: fixed; inset: ${margin}; border-radius: ${radius}; background: ${ground}; }
    svg { position: fixed; inset: 0; scale: ${scale}; }
  </style>
  <div></div>
  ${fs.readFileSync(path.join(ROOT, 'assets/icon', source), 'utf8')}`;

const draw = async (browser, icon) => {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(pageFor(icon));
  await page.screenshot({ path: path.join(ROOT, icon.file), omitBackground: !icon.isOpaque });
  await page.close();
};

const drawIcons = async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await Promise.all(ICONS.map(icon => draw(browser, icon)));
  } finally {
    await browser.close();
  }
  console.info(`Drew ${ICONS.length} icons.`);
};

drawIcons();
