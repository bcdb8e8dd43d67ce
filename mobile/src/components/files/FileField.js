import { useEffect, useRef } from 'react';
import { useFilePicker } from '../../hooks/files/useFilePicker';
import { useStoredFile } from '../../hooks/files/useStoredFile';
import { useUploads } from '../../hooks/files/useUploads';
import { addUploads, discardUploadGroup } from '../../store/uploadStore';
import Field from '../ui/Field';
import Stack from '../ui/Stack';
import FileSourceButtons from './FileSourceButtons';
import UploadPreview from './UploadPreview';
import UploadRow from './UploadRow';

/** Skips `initialValue`, so that mounting an empty field does not validate or dirty its form. */
function useReportChange(value, initialValue, onChange) {
  const reportedValueRef = useRef(initialValue);
  useEffect(() => {
    if (reportedValueRef.current === value) return;
    reportedValueRef.current = value;
    onChange?.(value);
  }, [value, onChange]);
}

/**
 * One file of a form. It stays on the device under `storageKey` until `discardUploadGroup`, and is
 * uploaded whenever the network allows. `onChange` receives its upload ID from then on, or null.
 */
export default function FileField({
  label,
  storageKey,
  onChange,
  onBusyChange,
  imagesOnly = false,
  ...fieldProps
}) {
  const [upload] = useUploads(storageKey);
  const picker = useFilePicker({
    groupKey: storageKey,
    async onPick(files) {
      await discardUploadGroup(storageKey);
      await addUploads(storageKey, files);
    },
  });

  const { hasFile, uploadId } = useStoredFile(storageKey);
  useReportChange(uploadId, null, onChange);
  useReportChange(hasFile && uploadId === null, false, onBusyChange);

  return (
    <Field role="group" aria-label={label} label={label} {...fieldProps}>
      <Stack gap="sm">
        {Boolean(upload?.uri) && <UploadPreview upload={upload} label={label} />}
        {upload && <UploadRow upload={upload} />}
        {!hasFile && <FileSourceButtons picker={picker} pickOptions={{ imagesOnly }} />}
      </Stack>
    </Field>
  );
}
