import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, colors, radii, shadows, spacing } from '../../constants/theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

export default function SegmentedTabs({ options, value, onChange, label, onDark = false }) {
  const unselectedColor = onDark ? 'onDark' : 'textSecondary';
  return (
    <Row
      role="tablist"
      aria-label={label}
      gap="none"
      align="stretch"
      style={[styles.track, onDark && styles.trackOnDark]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="strong"
              color={isSelected ? 'action' : unselectedColor}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radii.control, backgroundColor: colors.border },
  trackOnDark: { backgroundColor: colors.onDarkSurface },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.card, ...shadows.card },
  label: { fontSize: 14 },
});
