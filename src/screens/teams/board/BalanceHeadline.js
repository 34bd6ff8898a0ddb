import { AppText } from '../../../components/AppText.js';
import { ScaleIcon } from '../../../components/icons.js';
import { Row } from '../../../components/Stack.js';
import { COLOR_BY_BALANCE_LABEL } from '../../../theme/colors.js';
import { formatHeadline } from '../../shared/formatBalance.js';

export function BalanceHeadline({ balance, variant = 'title' }) {
  const headline = formatHeadline(balance);
  const color = COLOR_BY_BALANCE_LABEL[headline];
  return (
    <Row>
      <ScaleIcon color={color} size={variant === 'title' ? 22 : 19} />
      <AppText variant={variant} color={color}>
        {headline}
      </AppText>
    </Row>
  );
}
