import { TextField } from '../../components/TextField.js';
import { MAX_PLAYER_NAME_LENGTH } from '../../features/limits.js';

/** The name of a form from usePlayerForm. Other props go to the TextField. */
export function PlayerNameField({ form, ...fieldProps }) {
  return (
    <TextField
      label="Name"
      placeholder="Player’s name"
      autoCapitalize="words"
      characterLimit={MAX_PLAYER_NAME_LENGTH}
      value={form.fields.name}
      onChangeText={(name) => form.updateFields({ name })}
      errorMessage={form.nameError}
      {...fieldProps}
    />
  );
}
