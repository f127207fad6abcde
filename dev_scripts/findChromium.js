const fs = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH, or else the first Chromium on the PATH. */
const findChromium = () => {
  const folders = process.env.PATH.split(path.delimiter);
  const candidates = NAMES.flatMap(name => folders.map(folder => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find(file => fs.existsSync(file));
  if (!found) throw new Error('Chromium was not found. Put it on the PATH or set CHROMIUM_PATH.');
  return found;
};

module.exports = { findChromium };
