import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../../components/AppText.js';
import { ArrowLeftRightIcon, ArrowRightIcon } from '../../../components/icons.js';
import { Column } from '../../../components/Stack.js';
import { TouchTarget } from '../../../components/TouchTarget.js';
import { calculateSetupBalance } from '../../../features/setups/setup.js';
import { applyAlpha, colors, createTintStyle } from '../../../theme/colors.js';
import { radii, sizes, spacing } from '../../../theme/layout.js';
import { formatGap, formatSizes, hasUnevenSides } from '../../shared/formatBalance.js';

function describeResult({ improvement, setup }) {
  const balance = calculateSetupBalance(setup);
  const result = `${balance.label}, gap ${formatGap(balance.gap)}`;
  if (hasUnevenSides(balance) && improvement === 'sizes') return `Makes it ${formatSizes(balance)}`;
  if (improvement === 'sizes') return `Makes it ${formatSizes(balance)}, ${result}`;
  if (improvement === 'goalkeepers') return `Spreads the goalkeepers. ${result}`;
  return balance.label === 'Uneven'
    ? `Narrows the gap to ${formatGap(balance.gap)}`
    : `Makes it ${result}`;
}

/** `suggestion` is from suggestEdit. The whole row applies it. */
export function SuggestionRow({ suggestion, onPress }) {
  const { player, team, partner } = suggestion;
  const Icon = partner ? ArrowLeftRightIcon : ArrowRightIcon;
  const verb = partner ? 'Swap' : 'Move';
  const title = partner ? `${player.name} for ${partner.name}` : `${player.name} to ${team.name}`;
  const result = describeResult(suggestion);

  return (
    <TouchTarget aria-label={`${verb} ${title}. ${result}`} onPress={onPress} style={styles.row}>
      <Icon color={colors.accent} size={20} />
      <Column fills>
        <AppText variant="labelSmall">{title}</AppText>
        <Caption>{result}</Caption>
      </Column>
      <View style={styles.button}>
        <AppText variant="buttonSmall" color={colors.accent}>
          {verb}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: applyAlpha(colors.accent, 0.07),
  },
  button: {
    ...createTintStyle(colors.accent),
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
  },
});
