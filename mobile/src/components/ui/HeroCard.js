import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, shadows, spacing } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';

/** Above this scale, an amount in lakhs would wrap between its digits at a width of 360. */
const TITLE_FONT_SCALE_LIMIT = 1.5;

export default function HeroCard({
  label,
  title,
  subtitle,
  icon,
  leading,
  titleVariant = 'title',
  children,
}) {
  const isLargeText = useIsLargeText();
  return (
    <LinearGradient colors={gradients.hero} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Row>
        {leading}
        <Stack gap="none" fill>
          {Boolean(label) && (
            <Text variant="label" color="onDarkMuted">
              {label}
            </Text>
          )}
          <Text
            variant={titleVariant}
            color="onDark"
            maxFontSizeMultiplier={TITLE_FONT_SCALE_LIMIT}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onDarkMuted">
              {subtitle}
            </Text>
          )}
        </Stack>
        {icon && !isLargeText && (
          <View style={styles.iconCircle}>
            <Icon name={icon} size={24} color="onDark" />
          </View>
        )}
      </Row>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.navy,
    ...shadows.raised,
  },
  iconCircle: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.onDarkSurface,
  },
});
