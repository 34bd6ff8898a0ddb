import { useState } from 'react';
import * as v from 'valibot';
import { ActionButton } from '../../../components/ActionButton.js';
import { Overline } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { HashIcon } from '../../../components/icons.js';
import { BottomSheet } from '../../../components/sheet/BottomSheet.js';
import { useSheet } from '../../../components/sheet/useSheet.js';
import { Column } from '../../../components/Stack.js';
import { TextField } from '../../../components/TextField.js';
import { MAX_TEAM_NAME_LENGTH } from '../../../features/limits.js';
import { createLineups } from '../../../features/setups/lineup.js';
import { styleTeam, teamColorSchema, teamNameSchema } from '../../../features/setups/teamStyle.js';
import { normalizeText } from '../../../features/text.js';
import { useActions } from '../../../store/StoreContext.js';
import { useNameValidation } from '../../shared/useNameValidation.js';
import { TeamHeader } from '../board/TeamHeader.js';
import { SwatchPicker } from './SwatchPicker.js';

const removeHash = (color) => color.slice(1);

export function TeamStyleSheet({ setup, teamIndex, onClosed }) {
  const sheet = useSheet(onClosed);
  const { replaceCurrentSetup } = useActions();
  const [lineup] = useState(() => createLineups(setup, { isRanked: true }).lineups[teamIndex]);
  const [name, setName] = useState(lineup.name);
  const [hexText, setHexText] = useState(removeHash(lineup.color));
  // The preview keeps the last valid color while a hex code is half typed.
  const [color, setColor] = useState(lineup.color);
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const [isHexFocused, setIsHexFocused] = useState(false);
  const { nameError, validateName } = useNameValidation(name, teamNameSchema, MAX_TEAM_NAME_LENGTH);

  const isHexValid = v.is(teamColorSchema, hexText);
  const isChanged = name !== lineup.name || color !== lineup.color || !isHexValid;

  function changeHexText(text) {
    setHexText(text);
    const { success, output } = v.safeParse(teamColorSchema, text);
    if (success) setColor(output);
  }

  function applyStyle() {
    setHasFailedSubmit(!isHexValid);
    if (!validateName() || !isHexValid) return;
    if (isChanged) replaceCurrentSetup(styleTeam(setup, teamIndex, { name, color }));
    sheet.close();
  }

  return (
    <BottomSheet
      sheet={sheet}
      title="Team style"
      hasUnsavedInput={isChanged}
      keepsEndInView={isHexFocused}
      footer={<ActionButton label="Apply" onPress={applyStyle} />}
    >
      <Card padding="none">
        <TeamHeader lineup={{ ...lineup, name: normalizeText(name) || lineup.name, color }} />
      </Card>
      <TextField
        label="Name"
        autoCapitalize="words"
        selectTextOnFocus
        characterLimit={MAX_TEAM_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        errorMessage={nameError}
      />
      <Column gap="xs">
        <Overline>Color</Overline>
        <SwatchPicker value={color} onChange={(swatch) => changeHexText(removeHash(swatch))} />
      </Column>
      <TextField
        label="Hex color"
        isLabelHidden
        icon={HashIcon}
        placeholder="Hex color"
        autoCapitalize="characters"
        selectTextOnFocus
        value={hexText}
        onChangeText={changeHexText}
        onFocusChange={setIsHexFocused}
        errorMessage={
          hasFailedSubmit && !isHexValid ? 'Use 6 characters from 0–9 and A–F, like D32F2F.' : null
        }
      />
    </BottomSheet>
  );
}
