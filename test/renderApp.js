import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import App from '../App.js';
import { TAP_GUARD_MS } from '../src/components/tapGuard.js';
import { createFakeServices, createFakeStorage } from './fakeServices.js';
import { installFakeClock } from './installFakeClock.js';

/** Longer than a sheet's animation and shorter than any message or deletion timeout. */
const SETTLE_DELAY_MS = 300;

installFakeClock();

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets promises, writes and animations finish, and sends the event that iOS sends a hidden Modal. */
export async function settleApp() {
  await advanceTime(SETTLE_DELAY_MS);
  const hiddenModal = screen.UNSAFE_queryAllByType(Modal).find((modal) => !modal.props.visible);
  if (hiddenModal && Platform.OS === 'ios') await act(async () => hiddenModal.props.onDismiss());
  await advanceTime(1);
}

/** Renders the whole app on `services`, and resolves to them. */
export async function startApp(services) {
  render(<App services={services} />);
  await settleApp();
  return services;
}

/** Renders the whole app on fakes whose storage holds storedValues, and resolves to the fakes. */
export function renderApp(storedValues) {
  return startApp(createFakeServices(createFakeStorage(storedValues)));
}

/** Replaces the running app with a new one that has only the same storage. */
export function restartApp({ storage }) {
  screen.unmount();
  storage.restartProcess();
  return startApp(createFakeServices(storage));
}

/** `name` is the accessible name. An open sheet renders last, so its control wins over the screen's. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

/** Presses after `delay` milliseconds, and does not let the app settle. */
export async function pressAfter(delay, name, role) {
  await advanceTime(delay);
  const control = getControl(name, role);
  await act(async () => fireEvent.press(control));
}

/** Presses once the tap guard has ended, and lets the app settle. */
export async function press(name, role) {
  await pressAfter(TAP_GUARD_MS, name, role);
  await settleApp();
}

export function selectOption(name) {
  return press(name, 'radio');
}

export function openTab(name) {
  return press(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

const getSlider = (label) => within(screen.getByLabelText(label)).UNSAFE_getByType(Slider);

/** Drags a slider to `value` without releasing it. */
export function dragSlider(label, value) {
  act(() => getSlider(label).props.onValueChange(value));
}

export async function moveSlider(label, value) {
  dragSlider(label, value);
  act(() => getSlider(label).props.onSlidingComplete?.(value));
  await settleApp();
}

/** Sends a screen reader's action, such as 'delete' or 'increment', to `element`. */
export async function sendAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await settleApp();
}

export async function pressSystemBack() {
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await settleApp();
}

export function isSheetOpen() {
  return screen.UNSAFE_queryByType(Modal) !== null;
}
