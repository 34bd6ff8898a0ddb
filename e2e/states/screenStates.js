import { DATA_STATES } from './dataStates.js';
import { LIST_STATES } from './listStates.js';
import { ROSTER_STATES } from './rosterStates.js';
import { TEAMS_STATES } from './teamsStates.js';

/** Longer than the app's longest animation. */
const SETTLE_DELAY_MS = 550;

/** Every screen, sheet and state by name: options for openApp, and enter(driver) to reach it. */
export const SCREEN_STATES = { ...ROSTER_STATES, ...LIST_STATES, ...TEAMS_STATES, ...DATA_STATES };

/** Takes a driver that was opened with `state` to that state, and waits until it is at rest. */
export async function enterState(driver, state) {
  await state.enter?.(driver);
  await driver.page.waitForTimeout(SETTLE_DELAY_MS);
}
