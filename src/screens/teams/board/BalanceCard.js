import { StyleSheet } from 'react-native';
import { Caption } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { BadgeCheckIcon, InfoIcon } from '../../../components/icons.js';
import { LabelledFigure } from '../../../components/LabelledFigure.js';
import { Column, Row } from '../../../components/Stack.js';
import { colors } from '../../../theme/colors.js';
import { spacing } from '../../../theme/layout.js';
import {
  formatGap,
  formatGapPercent,
  formatSizes,
  hasUnevenSides,
} from '../../shared/formatBalance.js';
import { BalanceGauge } from './BalanceGauge.js';
import { BalanceHeadline } from './BalanceHeadline.js';
import { listBalanceRemarks } from './balanceRemarks.js';

function Remark({ text, isProof }) {
  const Icon = isProof ? BadgeCheckIcon : InfoIcon;
  return (
    <Row>
      <Icon color={isProof ? colors.success : colors.accent} size={15} style={styles.icon} />
      <Caption>{text}</Caption>
    </Row>
  );
}

/** `children` is the suggestion, if there is one. */
export function BalanceCard({ setup, balance, children }) {
  const showsGap = !hasUnevenSides(balance);
  return (
    <Card padding="none">
      <Column style={styles.content}>
        <Row isSpread style={styles.summary}>
          <BalanceHeadline balance={balance} />
          {showsGap ? (
            <LabelledFigure
              label="Gap"
              value={formatGap(balance.gap)}
              suffix={`· ${formatGapPercent(balance)}`}
            />
          ) : (
            <LabelledFigure value={formatSizes(balance)} />
          )}
        </Row>
        {showsGap && <BalanceGauge balance={balance} />}
        {listBalanceRemarks(setup, balance).map((remark, index) => (
          <Remark key={index} {...remark} />
        ))}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.sm },
  summary: { flexWrap: 'wrap', rowGap: 0 },
  icon: { flexShrink: 0 },
});
