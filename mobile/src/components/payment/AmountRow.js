import { formatRupees } from '@dasti/domain/money';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function AmountRow({
  label,
  amountPaise,
  isTotal = false,
  alwaysShowPaise = false,
}) {
  const isLargeText = useIsLargeText();
  return (
    <Row role="listitem" accessible wrap={isLargeText} style={styles.row}>
      <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'strong'} style={styles.amount}>
        {formatRupees(amountPaise, { alwaysShowPaise })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  amount: { flexShrink: 0, marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
