import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, colors, radii, spacing } from '../../constants/theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const MAX_LABEL_COUNT = 7;

/** `bars` are `{ key, label, value, valueText }`. With `onSelect`, each bar is a button. */
export default function BarChart({ label, bars, selectedKey, onSelect }) {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const Column = onSelect ? Touchable : View;

  return (
    <Row role="group" aria-label={label} gap="none" align="flex-start">
      {bars.map((bar, index) => {
        const isSelected = bar.key === selectedKey;
        const height = Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * PLOT_HEIGHT);
        const roleProps = onSelect
          ? {
              onPress: () => onSelect(bar.key),
              'aria-current': isSelected,
              accessibilityState: { selected: isSelected },
            }
          : { accessible: true, role: 'img' };
        return (
          <Column
            key={bar.key}
            aria-label={`${bar.label}: ${bar.valueText}`}
            style={styles.column}
            {...roleProps}
          >
            <View style={styles.plot}>
              <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
            </View>
            {index % labelInterval === 0 && (
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'action' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={labelInterval > 1 && styles.sparseLabel}
              >
                {bar.label}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  plot: { width: '64%', maxWidth: 40, height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    borderTopLeftRadius: radii.small,
    borderTopRightRadius: radii.small,
    backgroundColor: colors.actionMuted,
  },
  selectedBar: { backgroundColor: colors.action },
  sparseLabel: { width: spacing.xxxl, maxWidth: spacing.xxxl },
});
