import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, colors, radii } from '../../constants/theme';
import Text from './Text';

const MAX_DISPLAYED_COUNT = 99;

export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="label"
        color="deepNavy"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
