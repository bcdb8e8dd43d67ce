import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import FileField from '../files/FileField';
import FormControl from '../ui/FormControl';

/** A form field whose value is an upload ID. Calls `onBusyChange(name, isBusy)`. */
export default function FormImageField({ control, name, storageKey, onBusyChange, ...props }) {
  const { t } = useTranslation('account');
  const handleBusyChange = useCallback(
    (isBusy) => onBusyChange(name, isBusy),
    [name, onBusyChange],
  );

  return (
    <FormControl control={control} name={name}>
      {({ onChange, isInvalid }) => (
        <FileField
          imagesOnly
          storageKey={`${storageKey}/${name}`}
          error={isInvalid && t('verification.photoRequired')}
          onChange={onChange}
          onBusyChange={handleBusyChange}
          {...props}
        />
      )}
    </FormControl>
  );
}
