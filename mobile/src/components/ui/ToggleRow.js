import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Field from './Field';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** The base of CheckboxRow and SwitchRow: the whole row is one accessible control. */
export default function ToggleRow({
  role,
  label,
  description,
  value,
  onChange,
  error,
  disabled,
  leading,
  trailing,
}) {
  return (
    <Field error={error}>
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={Boolean(value)}
        accessibilityHint={description}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {leading}
        <Stack gap="none" fill>
          <Text color={disabled ? 'textSecondary' : 'text'}>{label}</Text>
          {Boolean(description) && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </Stack>
        {trailing}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
