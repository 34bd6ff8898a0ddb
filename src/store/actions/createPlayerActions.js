import { playerFieldsSchema } from '../../features/players/playerSchema.js';
import { changeAvailability } from '../../features/players/roster.js';
import { insertByName } from '../../features/players/sortPlayers.js';
import { parseValue } from '../../features/RuleError.js';
import { addLatePlayer } from '../../features/setups/changeAttendance.js';
import { findTeamOfPlayer } from '../../features/setups/setup.js';
import { updateSnapshots } from '../../features/setups/updateSnapshots.js';
import { selectShownSetup } from '../selectors.js';
import { buildEditChanges, buildPermanentChanges } from '../setupChanges.js';

export function createPlayerActions({ getState, applyChanges, createId }) {
  /** Returns the player with `fields` applied, new when playerId is undefined, and the roster. */
  function buildPlayer(fields, playerId) {
    const { players } = getState();
    const timestamp = new Date().toISOString();
    const existingPlayer = players.find((player) => player.id === playerId);
    const player = {
      ...(existingPlayer ?? { id: createId(), createdAt: timestamp }),
      ...parseValue(playerFieldsSchema, fields, 'fields'),
      updatedAt: timestamp,
    };
    const otherPlayers = players.filter((other) => other !== existingPlayer);
    return { player, players: insertByName(otherPlayers, player) };
  }

  function addToMatch(player, players) {
    const setup = addLatePlayer(selectShownSetup(getState()), player);
    applyChanges({ players, ...buildEditChanges(getState(), setup, { playerId: player.id }) });
    return { player, team: findTeamOfPlayer(setup, player.id) };
  }

  return {
    /**
     * Adds a player, or updates the one with playerId, in the current teams too. With editsViewedSetup,
     * the update also counts as an edit of a viewed setup. Returns the player.
     */
    savePlayer(fields, playerId, { editsViewedSetup = false } = {}) {
      const { player, players } = buildPlayer(fields, playerId);
      const updateSetup = (setup) => updateSnapshots(setup, [player]);
      const changes = { players, ...buildPermanentChanges(getState(), updateSetup) };

      const viewedSetup = editsViewedSetup && getState().viewedSetup;
      if (viewedSetup && updateSetup(viewedSetup) !== viewedSetup) {
        const state = { ...getState(), ...changes };
        Object.assign(changes, buildEditChanges(state, updateSetup(viewedSetup)));
      }
      applyChanges(changes);
      return player;
    },

    /** Adds a new player to the roster and the shown setup. Returns { player, team }. */
    addNewLatePlayer(fields) {
      const { player, players } = buildPlayer({ ...fields, available: true });
      return addToMatch(player, players);
    },

    /** Selects a roster player and adds them to the shown setup. Returns { player, team }. */
    addRosterLatePlayer(player) {
      const timestamp = new Date().toISOString();
      return addToMatch(
        player,
        changeAvailability(getState().players, [player.id], true, timestamp),
      );
    },

    setAvailability(playerIds, available) {
      const timestamp = new Date().toISOString();
      applyChanges({
        players: changeAvailability(getState().players, playerIds, available, timestamp),
      });
    },
  };
}
