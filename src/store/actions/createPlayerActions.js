import * as v from 'valibot';
import { mergePlayers } from '../../features/playerFile/mergePlayers.js';
import { playerFieldsSchema } from '../../features/players/playerSchema.js';
import { validateRosterSize } from '../../features/players/roster.js';
import { insertByName } from '../../features/players/sortPlayers.js';
import { addLatePlayer } from '../../features/setups/changeAttendance.js';
import { findTeamOfPlayer } from '../../features/setups/setup.js';
import { validateStoredSize } from '../persistence/createChangeApplier.js';

export function createPlayerActions({ getState, applyChanges, createId }, completeDeletion) {
  /** Returns the player with `fields` applied, new when playerId is undefined, and the roster. */
  function buildPlayerChange(fields, playerId) {
    const { players } = getState();
    const timestamp = new Date().toISOString();
    const existingPlayer = players.find((player) => player.id === playerId);
    const player = {
      ...(existingPlayer ?? { id: createId(), createdAt: timestamp }),
      ...v.parse(playerFieldsSchema, fields),
      updatedAt: timestamp,
    };
    const otherPlayers = players.filter((other) => other !== existingPlayer);
    validateRosterSize(otherPlayers.length + 1);
    return { player, players: insertByName(otherPlayers, player) };
  }

  function applyRosterChanges(changes) {
    const isGrowing = changes.players.length > getState().players.length;
    validateStoredSize('players', changes.players);
    applyChanges(changes);
    // Restoring a deleted player now could pass the roster limit.
    if (isGrowing) completeDeletion('players');
  }

  return {
    /** Adds a player, or updates the one with playerId. Returns the player. */
    savePlayer(fields, playerId) {
      const { player, players } = buildPlayerChange(fields, playerId);
      applyRosterChanges({ players });
      return player;
    },

    /** Saves the player as available and adds them to the current setup. Returns { player, team }. */
    saveLatePlayer(fields, playerId) {
      const { player, players } = buildPlayerChange({ ...fields, available: true }, playerId);
      const previousSetup = getState().currentSetup;
      const currentSetup = addLatePlayer(previousSetup, player);
      applyRosterChanges({ players, currentSetup, previousSetup });
      return { player, team: findTeamOfPlayer(currentSetup, player.id) };
    },

    setAvailability(playerIds, available) {
      const ids = new Set(playerIds);
      const updatedAt = new Date().toISOString();
      const players = getState().players.map((player) =>
        player.available !== available && ids.has(player.id)
          ? { ...player, available, updatedAt }
          : player,
      );
      applyChanges({ players });
    },

    importPlayers(importedPlayers, { replaceRoster }) {
      const roster = replaceRoster ? [] : getState().players;
      const timestamp = new Date().toISOString();
      applyRosterChanges({
        players: mergePlayers(roster, importedPlayers, { createId, timestamp }),
      });
      completeDeletion();
    },
  };
}
