import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';

export default function ProgressBar({ label, percent }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: 6, backgroundColor: colors.action },
});
