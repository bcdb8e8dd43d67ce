import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import IconTile from './IconTile';
import ToggleRow from './ToggleRow';

export default function SwitchRow({ icon, ...props }) {
  const track = (
    <View style={[styles.track, props.value && styles.trackOn, props.disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ToggleRow
      role="switch"
      leading={icon && <IconTile icon={icon} />}
      trailing={track}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.card },
  disabled: { opacity: 0.5 },
});
