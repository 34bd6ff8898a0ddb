import { loadAsync } from 'expo-font';
import html2canvas from 'html2canvas';
import { FONT_FILES } from '../src/theme/typography.js';

const MAX_TAP_DISTANCE = 10;

/**
 * Makes CSS agree with the phone's layout engine, and the preview's switch with the native one.
 * A covered screen keeps its layout, as in the native stack; with `display: none`, FlashList would
 * measure a row height of 0 and mount every row.
 */
const PREVIEW_CSS = `
  input, textarea { outline: none; min-width: 0; }
  [dir='auto'] { min-width: 0; }
  :has(> input[role='switch']) > div:nth-child(2) { background-color: white !important; }
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

/**
 * Loads the fonts from memory, as a phone loads them from its bundle. The browser capture clones
 * the page, and the clone would otherwise request each font file again.
 */
async function loadFontsIntoMemory() {
  const entries = Object.entries(FONT_FILES).map(async ([fontFamily, url]) => {
    const response = await fetch(url);
    return [fontFamily, URL.createObjectURL(await response.blob())];
  });
  await loadAsync(Object.fromEntries(await Promise.all(entries)));
}

/** html2canvas clones the page before it draws; the screens in front of `view` need no clone. */
async function renderToPngUrl(view) {
  const ignoreElements = (element) =>
    document.body.contains(element) && !element.contains(view) && !view.contains(element);
  return (await html2canvas(view, { ignoreElements, logging: false })).toDataURL();
}

/** On a phone a drag never ends in a tap. With a mouse it would, so a swiped row would also open. */
function suppressClicksAfterDrags() {
  let startX;
  const options = { capture: true };
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), options);
  window.addEventListener(
    'click',
    (event) => {
      const isDrag = event.detail > 0 && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE;
      if (isDrag && event.pointerType === 'mouse') event.stopPropagation();
    },
    options,
  );
}

function downloadFile(fileName, url) {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

function selectFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Resolves to the services that a browser lacks. Sharing or saving a file downloads it. */
export async function createBrowserStandIns() {
  suppressClicksAfterDrags();
  document.head.prepend(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }),
  );
  await loadFontsIntoMemory();
  const urlByFileName = new Map();
  const createTextUrl = (text) => URL.createObjectURL(new Blob([text]));

  return {
    playHaptic() {},
    async captureView(view, fileName) {
      urlByFileName.set(fileName, await renderToPngUrl(view));
      return fileName;
    },
    async writeSharedFile(fileName, text) {
      urlByFileName.set(fileName, createTextUrl(text));
      return fileName;
    },
    deleteSharedFiles: async () => urlByFileName.clear(),
    shareFile: async (fileName) => downloadFile(fileName, urlByFileName.get(fileName)),
    async saveToDirectory(fileName, mimeType, text) {
      downloadFile(fileName, createTextUrl(text));
      return true;
    },
    async pickFile(validateSize) {
      const file = await selectFile();
      if (!file) return null;
      validateSize(file.size);
      return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },
  };
}
