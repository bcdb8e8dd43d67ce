import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Icon from '../ui/Icon';
import InfoRow from '../ui/InfoRow';
import Stack from '../ui/Stack';

/** One choice of a radio group. `children` are its sub-options, shown while it is selected. */
export default function OptionCard({ isSelected, disabled = false, children, ...rowProps }) {
  const radioIcon = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      color={isSelected ? 'action' : 'controlBorder'}
      size={26}
    />
  );
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <InfoRow
        role="radio"
        aria-checked={isSelected}
        disabled={disabled}
        tone={disabled ? 'neutral' : 'brand'}
        trailing={radioIcon}
        style={styles.row}
        {...rowProps}
      />
      {isSelected && children && (
        <Stack style={styles.subOptions}>
          <Divider />
          {children}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  selected: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  row: { padding: spacing.lg, borderRadius: radii.card, outlineOffset: 4 },
  subOptions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
