import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { enterState, SCREEN_STATES } from '../states/screenStates.js';
import { installPreview } from '../support/installPreview.js';
import { PHONE_SIZES } from '../support/startPreview.js';

const openApp = installPreview();

/** Runs in the page. Returns a description of each control or text that breaks a layout rule. */
function listLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const MIN_FONT_SIZE = 11;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=slider], [role=tab]';
  const listShown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const faults = [];

  for (const control of listShown(CONTROL_SELECTOR)) {
    const { width, height } = control.getBoundingClientRect();
    if (!control.ariaLabel) faults.push(`unlabelled: ${control.outerHTML.slice(0, 80)}`);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      faults.push(`${width} × ${height} target: ${control.ariaLabel}`);
    }
  }
  for (const text of listShown('[dir=auto]:not(input, textarea)')) {
    const { fontSize, textOverflow } = getComputedStyle(text);
    const isOverflowing = text.scrollWidth > text.clientWidth + 1 && textOverflow !== 'ellipsis';
    if (parseFloat(fontSize) < MIN_FONT_SIZE) faults.push(`${fontSize} text: ${text.textContent}`);
    if (isOverflowing || text.getBoundingClientRect().right > window.innerWidth) {
      faults.push(`overflowing text: ${text.textContent}`);
    }
  }
  for (const text of listShown('[dir=auto]:not(input, textarea)')) {
    for (const node of [...text.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE)) {
      for (const { 0: word, index } of node.data.matchAll(/[\p{Script=Latin}]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) faults.push(`broken word: ${word}`);
      }
    }
  }
  return faults;
}

describe(
  'at 320 points, controls are labelled and large, and text fits',
  { concurrency: 3 },
  () => {
    for (const [name, state] of Object.entries(SCREEN_STATES)) {
      test(name, async (context) => {
        const driver = await openApp(context, { ...state, size: PHONE_SIZES.small });
        await enterState(driver, state);

        assert.deepEqual(await driver.page.evaluate(listLayoutFaults), []);
      });
    }
  },
);
