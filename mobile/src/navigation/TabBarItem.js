import { StyleSheet, View } from 'react-native';

import CountBadge from '../components/ui/CountBadge';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { COMPACT_FONT_SCALE_LIMIT, colors, radii, spacing } from '../constants/theme';
import { useBadgeLabel } from './useBadgeLabel';

export default function TabBarItem({ label, icon, badge, isSelected, onPress }) {
  const accessibleLabel = useBadgeLabel(label, badge);
  const color = isSelected ? 'onDark' : 'onDarkMuted';
  return (
    <Touchable
      role="tab"
      aria-label={accessibleLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
      <View style={[styles.dot, isSelected && styles.selectedDot]} />
      <Text
        variant="captionStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </Text>
      <CountBadge {...badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.md - 2, paddingBottom: spacing.sm - 2 },
  dot: { width: 4, height: 4, marginTop: 2, borderRadius: radii.round },
  selectedDot: { backgroundColor: colors.onDark },
  label: { fontSize: 12, lineHeight: 18 },
  badge: { position: 'absolute', top: spacing.xs, left: '55%' },
});
