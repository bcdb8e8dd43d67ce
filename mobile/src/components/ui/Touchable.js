import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';

export default function Touchable({ role = 'button', disabled, onPress, style, ...props }) {
  // react-native-web activates only buttons with Space; ARIA expects it of checkboxes and tabs too.
  function handleKeyDown(event) {
    if (event.key === ' ' && role !== 'button' && !disabled) {
      event.preventDefault();
      onPress(event);
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      // react-native-web otherwise waits 50 ms before it shows the press. Phones have no delay.
      delayPressIn={0}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
});
