// Renders the app's icons and splash image from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import { launchChromium } from '../e2e/support/launchChromium.js';

const SIZE = 1024;

// Android masks adaptive and splash icons to a circle of about 60% of their width.
const MARK_ONLY = '#background { display: none } #mark { scale: 0.72; transform-origin: center }';

const CSS_BY_FILE_NAME = {
  'icon.png': '',
  'adaptive-icon.png': MARK_ONLY,
  'monochrome-icon.png': `${MARK_ONLY} #mark * { fill: white }`,
  'splash-icon.png': '#background { display: none }',
};

const svg = await readFile('assets/logo.svg', 'utf8');
const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [fileName, css] of Object.entries(CSS_BY_FILE_NAME)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
}
await browser.close();
