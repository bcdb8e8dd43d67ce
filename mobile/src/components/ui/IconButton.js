import { StyleSheet } from 'react-native';

import { colors, radii, tones } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ON_DARK_APPEARANCE = { color: 'onDark', backgroundColor: colors.onDarkSurface };

export default function IconButton({
  icon,
  label,
  onPress,
  tone = 'brand',
  onDark = false,
  disabled = false,
  style,
}) {
  const { color, backgroundColor } = onDark ? ON_DARK_APPEARANCE : tones[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  disabled: { opacity: 0.4 },
});
