import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';

export default function InfoRow({
  icon,
  tone,
  leading,
  label,
  description,
  value,
  trailing,
  onPress,
  emphasized = false,
  style,
  ...props
}) {
  const isValueStacked = useIsLargeText();
  const valueText = value !== undefined && (
    <Text variant={emphasized ? 'heading' : 'strong'} style={!isValueStacked && styles.inlineValue}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack gap="none" fill>
        <Text variant={emphasized || onPress ? 'strong' : 'body'}>{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {isValueStacked && valueText}
      </Stack>
      {!isValueStacked && valueText}
      {trailing}
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={[styles.row, style]} {...props}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineValue: { maxWidth: '55%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
