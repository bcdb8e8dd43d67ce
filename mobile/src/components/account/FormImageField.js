import { useCallback } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FileField from '../files/FileField';

/** A form field whose value is an upload ID. Calls `onBusyChange(name, isBusy)`. */
export default function FormImageField({ control, name, storageKey, onBusyChange, ...props }) {
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({ control, name });
  const handleBusyChange = useCallback(
    (isBusy) => onBusyChange(name, isBusy),
    [name, onBusyChange],
  );

  return (
    <FileField
      imagesOnly
      storageKey={`${storageKey}/${name}`}
      error={fieldState.error && t('verification.photoRequired')}
      onChange={field.onChange}
      onBusyChange={handleBusyChange}
      {...props}
    />
  );
}
