import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

const APPEARANCES = {
  primary: { color: 'onDark', backgroundColor: colors.action },
  secondary: { ...tones.brand, borderColor: colors.actionMuted },
  ghost: { color: 'action' },
  danger: { color: 'onDark', backgroundColor: colors.danger },
  dangerSoft: tones.danger,
  onDark: { color: 'onDark', backgroundColor: colors.onDarkSurface },
};

function getAppearance(variant, isDisabled) {
  if (!isDisabled) return APPEARANCES[variant];
  if (variant === 'ghost') return { color: 'textSecondary' };
  return { color: 'textSecondary', backgroundColor: colors.disabled };
}

/** A `disabledReason` disables the button and is shown under it. `label` overrides its accessible name. */
export default function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  disabledReason,
  compact = false,
}) {
  const isDisabled = disabled || Boolean(disabledReason);
  const { color, ...surface } = getAppearance(variant, isDisabled);
  return (
    <Stack gap="xs" style={styles.container}>
      <Touchable
        aria-label={label}
        aria-busy={loading}
        accessibilityHint={disabledReason || undefined}
        disabled={isDisabled || loading}
        onPress={() => onPress()}
        style={[styles.button, compact && styles.compact, surface]}
      >
        {loading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
        {!loading && icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="strong" color={color} align="center">
          {title}
        </Text>
      </Touchable>
      {Boolean(disabledReason) && (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
    // Without a gap, the keyboard's focus ring is invisible against a navy button.
    outlineOffset: 4,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
