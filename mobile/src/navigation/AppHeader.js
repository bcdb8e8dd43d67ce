import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Row from '../components/ui/Row';
import Stack from '../components/ui/Stack';
import Text from '../components/ui/Text';
import { COMPACT_FONT_SCALE_LIMIT, colors, sizes, spacing } from '../constants/theme';

/** Reads `title` and `wide` from the screen's options. */
export default function AppHeader({ options, eyebrow, leading }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row style={[styles.content, options.wide && styles.wideContent]}>
        {leading}
        <Stack gap="none" fill>
          {Boolean(eyebrow) && (
            <Text
              variant="label"
              color="info"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.eyebrow}
            >
              {eyebrow}
            </Text>
          )}
          <Text
            variant="title"
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {options.title}
          </Text>
        </Stack>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    minHeight: 62,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  wideContent: { maxWidth: sizes.wideContentWidth },
  eyebrow: { marginBottom: -spacing.xs },
});
