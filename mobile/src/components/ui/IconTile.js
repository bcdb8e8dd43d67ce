import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../../constants/theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'brand', size = 40, style }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }, style]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
