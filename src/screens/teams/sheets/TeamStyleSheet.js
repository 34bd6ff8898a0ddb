import { useState } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { ActionButton } from '../../../components/ActionButton.js';
import { Overline } from '../../../components/AppText.js';
import { HashIcon } from '../../../components/icons.js';
import { useScreenSize } from '../../../components/ScreenSize.js';
import { BottomSheet } from '../../../components/sheet/BottomSheet.js';
import { SHEET_PADDING } from '../../../components/sheet/SheetLayout.js';
import { Column } from '../../../components/Stack.js';
import { TextField } from '../../../components/TextField.js';
import { MAX_TEAM_NAME_LENGTH } from '../../../features/limits.js';
import { summarizeTeams } from '../../../features/setups/lineup.js';
import {
  isTeamNameInUse,
  teamColorSchema,
  teamNameSchema,
} from '../../../features/setups/teamStyle.js';
import { normalizeText } from '../../../features/text.js';
import { useActions } from '../../../store/StoreContext.js';
import { radii } from '../../../theme/layout.js';
import { TEAM_NAME_IN_USE_MESSAGE } from '../../shared/ruleMessages.js';
import { TeamBand, useBandLayout } from '../../shared/TeamBand.js';
import { useNameValidation } from '../../shared/useNameValidation.js';
import { SwatchPicker } from './SwatchPicker.js';

const removeHash = (color) => color.slice(1);

function BandPreview({ summaries, team }) {
  const width = useScreenSize().width - 2 * SHEET_PADDING;
  const teams = summaries.map((other) => (other.index === team.index ? team : other));
  const layout = useBandLayout(teams, { width, showsGoalkeeperCount: true });
  return <TeamBand team={team} layout={layout} style={styles.preview} />;
}

export function TeamStyleSheet({ sheet, setup, teamIndex }) {
  const { setTeamStyle } = useActions();
  const { summaries } = summarizeTeams(setup);
  const team = summaries[teamIndex];
  const [name, setName] = useState(team.name);
  const [hexText, setHexText] = useState(removeHash(team.color));
  // The preview keeps the last valid color while a hex code is half typed.
  const [color, setColor] = useState(team.color);
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const [isHexFocused, setIsHexFocused] = useState(false);
  const { nameError, validateName } = useNameValidation(name, teamNameSchema, MAX_TEAM_NAME_LENGTH);

  const isHexValid = v.is(teamColorSchema, hexText);
  const isNameTaken = isTeamNameInUse(summaries, teamIndex, name);
  const sameColorTeam = summaries.find((other) => other !== team && other.color === color);
  const isChanged = name !== team.name || color !== team.color || !isHexValid;

  function changeHexText(text) {
    setHexText(text);
    const { success, output } = v.safeParse(teamColorSchema, text);
    if (success) setColor(output);
  }

  function applyStyle() {
    setHasFailedSubmit(!isHexValid);
    if (!validateName() || !isHexValid || isNameTaken) return;
    if (!isChanged || sheet.attemptAction(() => setTeamStyle(teamIndex, { name, color })))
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
      <BandPreview
        summaries={summaries}
        team={{ ...team, name: normalizeText(name) || team.name, color }}
      />
      <TextField
        label="Name"
        autoCapitalize="words"
        characterLimit={MAX_TEAM_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        clearLabel="Clear name"
        errorMessage={isNameTaken ? TEAM_NAME_IN_USE_MESSAGE : nameError}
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
        value={hexText}
        onChangeText={changeHexText}
        clearLabel="Clear hex color"
        hint={sameColorTeam && `${sameColorTeam.name} wear this color too.`}
        onFocusChange={setIsHexFocused}
        errorMessage={
          hasFailedSubmit && !isHexValid ? 'Use 6 characters from 0–9 and A–F, like D32F2F.' : null
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderWidth: 1, borderRadius: radii.row },
});
