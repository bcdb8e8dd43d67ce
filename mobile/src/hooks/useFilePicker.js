import { useEffect, useEffectEvent, useState } from 'react';
import { pickFiles, recoverPickedPhotos } from '../device/pickers';
import { accountStorage } from '../store/accountStorage';
import { logStorageError } from '../store/deviceStorage';

/** Records which field opened the picker, because Android can destroy the app while it is open. */
const OPEN_PICKER_KEY = 'openPicker';

function saveOpenPicker(request) {
  return accountStorage.setItem(OPEN_PICKER_KEY, request).catch(logStorageError);
}

/**
 * `pick(source, options)` opens a picker and calls `onPick(files, options)`. When the app was
 * destroyed meanwhile, `onPick` is called once the field `groupKey` is mounted again.
 */
export function useFilePicker({ groupKey, onPick }) {
  const [error, setError] = useState(null);

  const recoverOpenPicker = useEffectEvent(async () => {
    const request = await accountStorage.getItem(OPEN_PICKER_KEY);
    if (request?.groupKey !== groupKey) return;
    const files = await recoverPickedPhotos(request.source);
    await saveOpenPicker(null);
    if (files.length > 0) onPick(files, request.options);
  });

  useEffect(() => {
    recoverOpenPicker().catch(setError);
  }, [groupKey]);

  async function pick(source, options) {
    setError(null);
    await saveOpenPicker({ groupKey, source, options });
    try {
      const files = await pickFiles(source, options);
      if (files.length > 0) onPick(files, options);
    } catch (pickError) {
      setError(pickError);
    }
    await saveOpenPicker(null);
  }

  return { pick, error };
}
