import { useState } from 'react';
import { MAX_PLAYER_NAME_LENGTH } from '../../features/limits.js';
import { playerNameSchema } from '../../features/players/playerSchema.js';
import { useNameValidation } from './useNameValidation.js';

/** Returns { fields, hasName, updateFields(changes), nameError, validateName() }. */
export function usePlayerForm(initialFields) {
  const [fields, setFields] = useState(initialFields);
  const validation = useNameValidation(fields.name, playerNameSchema, MAX_PLAYER_NAME_LENGTH);
  const updateFields = (changes) => setFields((current) => ({ ...current, ...changes }));
  return { fields, hasName: fields.name.trim() !== '', updateFields, ...validation };
}
