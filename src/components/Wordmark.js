import { colors } from '../theme/colors.js';
import { AppText } from './AppText.js';

export function Wordmark({ variant = 'wordmark', isCentered }) {
  return (
    <AppText variant={variant} isCentered={isCentered}>
      Level
      <AppText variant={variant} color={colors.accent}>
        kick
      </AppText>
    </AppText>
  );
}
