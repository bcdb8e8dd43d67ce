import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import Icon from './Icon';
import ToggleRow from './ToggleRow';

export default function CheckboxRow(props) {
  const box = (
    <View style={[styles.box, props.value && styles.checked]}>
      {props.value && <Icon name="checkmark" size={18} color="onDark" />}
    </View>
  );
  return <ToggleRow role="checkbox" leading={box} {...props} />;
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checked: { backgroundColor: colors.action, borderColor: colors.action },
});
