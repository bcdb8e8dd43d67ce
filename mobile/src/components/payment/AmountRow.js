import { formatRupees } from '@dasti/domain/money';
import { StyleSheet } from 'react-native';

import Row from '../ui/Row';
import Text from '../ui/Text';

export default function AmountRow({
  label,
  amountPaise,
  isTotal = false,
  alwaysShowPaise = false,
}) {
  return (
    <Row role="listitem" accessible justify="space-between">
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
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
