import { useCallback, useState } from 'react';

import { discardUploadGroup } from '../../store/uploadStore';
import { useStoredFile } from '../files/useStoredFile';
import { useStoredForm } from './useStoredForm';

/**
 * A form with one FileField of the same `storageKey`. The values and the file stay on the device
 * until `discardInput`. `submitValues` calls either `onValid(values, uploadId)` or the optional `onInvalid`.
 */
export function useFileForm(schema, { storageKey, defaultValues, isFileRequired }) {
  const { control, handleSubmit, discardValues } = useStoredForm(schema, {
    storageKey: `form/${storageKey}`,
    defaultValues,
  });
  const { hasFile, uploadId } = useStoredFile(storageKey);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const isFileMissing = isFileRequired && !hasFile;

  const discardInput = useCallback(() => {
    discardValues();
    discardUploadGroup(storageKey);
  }, [discardValues, storageKey]);

  function submitValues(onValid, onInvalid) {
    setWasSubmittedEmpty(isFileMissing);
    const handleValidValues = (values) =>
      isFileMissing ? onInvalid?.() : onValid(values, uploadId);
    return handleSubmit(handleValidValues, onInvalid)();
  }

  return {
    control,
    storageKey,
    hasFile,
    isUploading: hasFile && uploadId === null,
    hasFileError: wasSubmittedEmpty && isFileMissing,
    discardInput,
    submitValues,
  };
}
