import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Button from './Button';
import Field, { fieldStyles } from './Field';
import Icon from './Icon';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A field whose value is chosen in a sheet, which renders `children(selectValue)`. With a
 * `clearTitle`, the sheet has a button that selects null.
 */
export default function SheetField({
  label,
  icon,
  valueText,
  placeholder,
  clearTitle,
  error,
  onChange,
  children,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const displayText = valueText || placeholder;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(value) {
    setIsOpen(false);
    onChange(value);
  }

  const clearButton = clearTitle && (
    <Button title={clearTitle} variant="ghost" onPress={() => selectValue(null)} />
  );
  return (
    <Field label={label} error={error} {...fieldProps}>
      <Touchable
        aria-label={`${label}: ${displayText}`}
        onPress={openSheet}
        style={[fieldStyles.control, styles.control, error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Text color={valueText ? 'text' : 'placeholder'} style={styles.value}>
          {displayText}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <Sheet title={label} footer={clearButton} onClose={() => setIsOpen(false)}>
          {children(selectValue)}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  value: { flex: 1, fontSize: 16 },
});
