import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import ChoicePills from '../ui/ChoicePills';
import Field, { fieldStyles } from '../ui/Field';
import Icon from '../ui/Icon';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { useFieldErrorText } from '../../hooks/text/useFieldErrorText';

/** One choice from a list too long to show inline. `options` are `{ value, label }`. */
export default function FormSelectField({ control, name, label, options }) {
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText()(fieldState.error);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  const valueText = selectedOption?.label ?? t('choose');

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(value) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openOptions}
        style={[fieldStyles.control, styles.control, error && fieldStyles.invalid]}
      >
        <Text color={selectedOption ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ChoicePills
          label={label}
          isLabelHidden
          options={options}
          value={field.value}
          onChange={selectOption}
        />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.md },
  value: { flex: 1 },
});
