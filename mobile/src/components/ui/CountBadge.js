import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, colors, radii } from '../../constants/theme';
import { formatPagedCount } from './formatPagedCount';
import Text from './Text';

const MAX_DISPLAYED_COUNT = 99;

export default function CountBadge({ count, hasMore = false, style }) {
  if (!count) return null;
  const countText = formatPagedCount({
    count: Math.min(count, MAX_DISPLAYED_COUNT),
    hasMore: hasMore || count > MAX_DISPLAYED_COUNT,
  });
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="label"
        color="deepNavy"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {countText}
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
