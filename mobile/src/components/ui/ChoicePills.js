import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones } from '../../constants/theme';
import Field from './Field';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** With `multiple`, `value` is an array and the pills are checkboxes. */
export default function ChoicePills({
  label,
  options,
  value,
  onChange,
  multiple = false,
  isLabelHidden = false,
  ...fieldProps
}) {
  return (
    <Field label={isLabelHidden ? null : label} {...fieldProps}>
      <Row role={multiple ? 'group' : 'radiogroup'} aria-label={label} gap="sm" wrap>
        {options.map((option) => {
          const isSelected = multiple ? value.includes(option.value) : value === option.value;
          const color = isSelected ? 'onDark' : 'action';
          const icon = multiple && isSelected ? 'checkmark' : option.icon;
          return (
            <Touchable
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(multiple ? toggleValue(value, option.value) : option.value)}
              style={[styles.pill, isSelected && styles.selected]}
            >
              {icon && <Icon name={icon} size={16} color={color} />}
              <Text variant="strong" color={color} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: tones.brand.backgroundColor,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: tones.brand.borderColor,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  label: { fontSize: 14 },
});
