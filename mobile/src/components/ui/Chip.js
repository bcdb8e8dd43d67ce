import { StyleSheet } from 'react-native';

import { radii, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function Chip({ label, tone = 'neutral', icon }) {
  const { color, backgroundColor } = tones[tone];
  // The outer row keeps the chip at its content width inside a column.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
});
