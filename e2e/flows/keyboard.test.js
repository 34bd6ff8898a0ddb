import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enterState, SCREEN_STATES } from '../states/screenStates.js';
import { installPreview } from '../support/installPreview.js';
import { PHONE_SIZES } from '../support/startPreview.js';

const openApp = installPreview();

// A browser shows no keyboard, so the window shrinks by a keyboard's height instead.
const KEYBOARD_HEIGHT = 253;
const SCROLL_DELAY_MS = 1500;

const FIELDS = [
  ['player-add', 'Name', 'Save'],
  ['sheet-style', 'Name', 'Apply'],
  ['sheet-style', 'Hex color', 'Apply'],
  ['paste', 'List of players', 'Check 8 names'],
  ['sheet-save', 'Title', 'Save setup'],
  ['sheet-late-new-player', 'Name', 'Add as a new player'],
];

for (const [stateName, fieldName, buttonName] of FIELDS) {
  test(`${stateName}: ${fieldName} and ${buttonName} stay above the keyboard`, async (context) => {
    const { width, height } = PHONE_SIZES.small;
    const state = SCREEN_STATES[stateName];
    const driver = await openApp(context, { ...state, size: PHONE_SIZES.small });
    await enterState(driver, state);

    await driver.tap(fieldName, 'textbox');
    await driver.page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
    await driver.page.waitForTimeout(SCROLL_DELAY_MS);

    const field = await driver.findControl('textbox', fieldName).boundingBox();
    const button = await driver.findControl('button', buttonName).boundingBox();
    assert.ok(field.y + field.height <= button.y, 'the field must end above the button');
    assert.ok(button.y + button.height <= height - KEYBOARD_HEIGHT, 'the button must be in view');
  });
}
