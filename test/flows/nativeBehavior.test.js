// What the app hands to the native views, where a browser would accept something else too.
import { act, screen } from '@testing-library/react-native';
import { Modal, Platform, StyleSheet, TextInput } from 'react-native';
import { createPlayers } from '../createPlayers.js';
import { createGeneratedSetup } from '../createSetups.js';
import {
  advanceTime,
  getControl,
  isSheetOpen,
  openTab,
  press,
  pressAfter,
  renderApp,
  typeText,
} from '../renderApp.js';
import { pickFile, renderTeams } from '../userSteps.js';

const HIDDEN = { includeHiddenElements: true };
const players = createPlayers([9, 8, 7, 6]);

test('a title reaches the native text in upper case', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByText('SETTINGS')).toBeOnTheScreen();
});

test('no text holds a larger one, which iOS would clip', async () => {
  await renderTeams(createGeneratedSetup(players));
  const getSize = (text) => StyleSheet.flatten(text.props.style)?.fontSize;

  const clippedTexts = screen.UNSAFE_root.findAllByType('Text').filter((text) =>
    text.findAllByType('Text').some((child) => getSize(child) > getSize(text)),
  );

  expect(clippedTexts).toEqual([]);
});

test('a snackbar is visible without its animation', async () => {
  await renderApp({ players });

  await press('Select none');

  expect(screen.getByText('4 players unselected')).toBeVisible();
});

test('a row’s late layout event is ignored after a search has shortened the list', async () => {
  await renderApp({ players });
  const cells = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout && props.style?.top >= 0,
  );
  const { onLayout } = cells.at(-1).props;

  await typeText('Search players', 'P0');

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 50 } } })).not.toThrow();
});

describe('a slider', () => {
  async function openRatingSlider() {
    await renderApp();
    await press('Add player');
    await advanceTime(500);
    const area = screen.getByTestId('slider-area', HIDDEN);
    act(() => area.props.onLayout({ nativeEvent: { layout: { width: 208 } } }));
    return (handlerName, pageX) =>
      act(() => void area.props[handlerName]({ nativeEvent: { pageX, locationX: pageX - 80 } }));
  }

  test('has the role that iOS makes adjustable, and no other', async () => {
    await openRatingSlider();

    const { accessibilityRole, role } = screen.getByLabelText('Rating').props;

    expect([accessibilityRole, role]).toEqual(['adjustable', undefined]);
  });

  test('takes a tap beside its track', async () => {
    const sendTouch = await openRatingSlider();

    sendTouch('onResponderGrant', 234);
    sendTouch('onResponderRelease', 234);

    expect(screen.getByText('8')).toBeOnTheScreen();
  });

  test('ignores a touch that does not move sideways, which may become a scroll', async () => {
    const sendTouch = await openRatingSlider();

    sendTouch('onResponderGrant', 234);
    sendTouch('onResponderMove', 236);

    expect(screen.getByText('5')).toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  test('focuses its field once shown, on Android after the slide-in', async () => {
    await renderApp();
    await press('Add player');
    const { focus } = screen.UNSAFE_getByType(TextInput).instance;
    focus.mockClear();

    act(() => screen.UNSAFE_getByType(Modal).props.onShow());
    await advanceTime(100);
    expect(focus).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
    await advanceTime(200);

    expect(focus).toHaveBeenCalledTimes(1);
  });

  test('opens the picker only after it has closed', async () => {
    const services = await renderApp();
    await pickFile(services, 'hello', 'Import JSON');

    await pressAfter(500, 'Choose another file');

    expect(isSheetOpen()).toBe(true);
    expect(services.pickFile).toHaveBeenCalledTimes(1);
  });

  test('keeps its content while it slides out', async () => {
    await renderTeams(createGeneratedSetup(players));
    await press('Save');

    await pressAfter(500, 'Save setup');

    expect(getControl('Save setup')).toBeOnTheScreen();
  });
});
