import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldErrorText } from '../../hooks/text/useFieldErrorText';
import ChoicePills from '../ui/ChoicePills';
import SheetField from '../ui/SheetField';

/** One choice from a list too long to show inline. `options` are `{ value, label }`. */
export default function FormSelectField({ control, name, label, options }) {
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({ control, name });
  const getFieldErrorText = useFieldErrorText();

  return (
    <SheetField
      label={label}
      valueText={options.find((option) => option.value === field.value)?.label}
      placeholder={t('choose')}
      error={getFieldErrorText(fieldState.error)}
      onChange={field.onChange}
    >
      {(selectOption) => (
        <ChoicePills
          label={label}
          isLabelHidden
          options={options}
          value={field.value}
          onChange={selectOption}
        />
      )}
    </SheetField>
  );
}
