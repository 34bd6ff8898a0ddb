// Sequences of user actions that several whole-app tests share.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import {
  getControl,
  moveSlider,
  openTab,
  press,
  renderApp,
  selectOption,
  sendAccessibilityAction,
  settleApp,
  typeText,
} from './renderApp.js';

export async function addPlayer({ name, rating = 5, isGoalkeeper }) {
  await press('Add player');
  await typeText('Name', name);
  await moveSlider('Rating', rating);
  if (isGoalkeeper) await selectOption('Goalkeeper');
  await press('Save');
}

/** Deletes a row by the screen reader's equivalent of the swipe. */
export function deleteRow(name) {
  return sendAccessibilityAction(getControl(name), 'delete');
}

function getRowOffset(element) {
  const top = StyleSheet.flatten(element.props.style)?.top;
  return top ?? getRowOffset(element.parent);
}

/** Returns controls of a RecyclingList from top to bottom; their order in the tree is arbitrary. */
function listRowControls(role) {
  return screen
    .queryAllByRole(role)
    .sort((first, second) => getRowOffset(first) - getRowOffset(second));
}

export function listRosterNames() {
  const checkboxes = listRowControls('checkbox');
  return checkboxes.map((checkbox) => checkbox.props.accessibilityLabel.replace(/ available$/, ''));
}

export async function makeTeams({ randomness }) {
  await press('Make teams');
  await moveSlider('Randomness', randomness);
  await press('Generate');
}

/** Starts the app on Teams with currentSetup, and resolves to the fake services. */
export async function renderTeams(currentSetup, otherValues) {
  const services = await renderApp({ currentSetup, ...otherValues });
  await press(/^Current teams/);
  return services;
}

/** Returns the sorted names of the players that Teams shows in one team. */
export function listTeamMembers(teamName) {
  const rows = screen.getAllByRole('button', {
    name: new RegExp(`, ${teamName}, (Field|Goalkeeper|Spare)`),
  });
  return rows.map((row) => row.props.accessibilityLabel.split(', ')[0]).sort();
}

/** Opens a player's sheet on Teams, and presses each of actionNames in turn. */
export async function editTeamPlayer(playerName, ...actionNames) {
  await press(new RegExp(`^${playerName}, .*, (Field|Goalkeeper|Spare)`));
  for (const actionName of actionNames) await press(actionName);
}

export async function renameTeam(teamName, newName) {
  await press(new RegExp(`^${teamName}, strength`));
  await typeText('Name', newName);
  await press('Apply');
}

export async function pasteList(text) {
  await press('Paste a list');
  await typeText('List of players', text);
}

export function listSelectedNames({ storage }) {
  return storage
    .readValue('players')
    .filter((player) => player.available)
    .map(({ name }) => name);
}

export async function saveSetup(title) {
  await press('Save');
  await typeText('Title', title);
  await press('Save setup');
}

const HIDDEN = { includeHiddenElements: true };

function describeImage(image) {
  const joinText = (node) =>
    typeof node === 'string' ? node : node.children.map(joinText).join('');
  return {
    texts: within(image).getAllByText(/./, HIDDEN).map(joinText),
    fillColors: image
      .findAllByType('View')
      .map((view) => StyleSheet.flatten(view.props.style)?.backgroundColor),
    controlCount: within(image).queryAllByRole('button', HIDDEN).length,
  };
}

/** Presses a button that shares the image, and resolves to what the captured view contained. */
export async function shareImage(buttonName = 'Share image') {
  await press(buttonName);
  const image = screen.getByTestId('teams-image', HIDDEN);
  const description = describeImage(image);
  fireEvent(image, 'layout');
  await settleApp();
  return description;
}

/** Exports from Settings by the share sheet. */
export async function exportPlayers() {
  await openTab('Settings');
  await press('Export players');
  if (Platform.OS === 'android') await press('Share the file');
}

export function getLastSharedText(services) {
  return services.textByFileUri.get(services.shareFile.mock.lastCall[0]);
}

/** Has the picker return `text`, and presses the button that opens it. */
export async function pickFile(services, text, buttonName = 'Import players') {
  const bytes = new TextEncoder().encode(text);
  services.pickFile.mockImplementationOnce(async (validateSize) => {
    validateSize(bytes.length);
    return { name: 'players.json', bytes };
  });
  await press(buttonName);
}
