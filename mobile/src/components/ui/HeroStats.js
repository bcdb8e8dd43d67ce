import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A row of `{ label, value }` figures at the foot of a HeroCard. */
export default function HeroStats({ stats }) {
  return (
    <Row align="flex-start" wrap style={styles.row}>
      {stats.map(({ label, value }) => (
        <Stack
          key={label}
          gap="none"
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <Text variant="caption" color="onDarkMuted">
            {label}
          </Text>
          <Text variant="title" color="onDark">
            {value}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.onDarkSurface },
  stat: { flexGrow: 1, maxWidth: '100%' },
});
