import { Image, StyleSheet, View } from 'react-native';

import { radii, tones } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';

function extractInitials(name) {
  const words = (name ?? '').split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map((word) => Array.from(word)[0].toUpperCase()).join('');
}

/** Decorative. The initials stay under the photo, so they show until it loads or if it fails. */
export default function Avatar({ name, uri, size = 44 }) {
  const initials = extractInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initials ? (
        <Text
          variant="strong"
          color="action"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} />
      )}
      {Boolean(uri) && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: tones.brand.borderColor,
  },
});
