import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';

/** Decorative. The wrapper reserves the icon's size, so nothing moves when the font loads. */
export default function Icon({ name, size = 20, color = 'action', style }) {
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }, style]}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
