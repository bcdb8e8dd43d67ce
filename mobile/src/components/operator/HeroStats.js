import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** A row of `{ label, value }` figures inside a HeroCard. */
export default function HeroStats({ stats }) {
  return (
    <Row gap="sm" align="stretch" wrap>
      {stats.map(({ label, value }) => (
        <Stack
          key={label}
          gap="none"
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <Text variant="heading" color="onDark">
            {value}
          </Text>
          <Text variant="caption" color="onDarkMuted">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.onDarkSurface,
  },
});
