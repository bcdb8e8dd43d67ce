import { formatRupees } from '@dasti/domain/money';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** A row of `{ label, amountPaise }` figures at the foot of a HeroCard. */
export default function HeroAmounts({ amounts }) {
  return (
    <Row align="flex-start" wrap style={styles.row}>
      {amounts.map(({ label, amountPaise }) => (
        <Stack key={label} gap="none" accessible style={styles.amount}>
          <Text variant="caption" color="onDarkMuted">
            {label}
          </Text>
          <Text variant="title" color="onDark">
            {formatRupees(amountPaise)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.onDarkSurface },
  amount: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
