import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { pickFiles, recoverPickedPhotos } from '../../device/pickers';
import { loadOpenPicker, saveOpenPicker } from '../../store/openPicker';

/**
 * `openPicker(source, options)` opens a picker and calls `onPick(files, options)`. When the app was
 * destroyed meanwhile, `onPick` is called once the field `groupKey` is mounted again.
 */
export function useFilePicker({ groupKey, onPick }) {
  const route = useContext(NavigationRouteContext);
  const [error, setError] = useState(null);
  const isOpenRef = useRef(false);

  const recoverOpenPicker = useEffectEvent(async () => {
    const request = await loadOpenPicker();
    if (request?.groupKey !== groupKey) return;
    const files = await recoverPickedPhotos(request.source);
    await saveOpenPicker(null);
    if (files.length > 0) onPick(files, request.options);
  });

  useEffect(() => {
    recoverOpenPicker().catch(setError);
  }, [groupKey]);

  async function openPicker(source, options) {
    if (isOpenRef.current) return;
    isOpenRef.current = true;
    setError(null);
    await saveOpenPicker({ groupKey, source, options, route });
    try {
      const files = await pickFiles(source, options);
      if (files.length > 0) onPick(files, options);
    } catch (pickError) {
      setError(pickError);
    }
    isOpenRef.current = false;
    await saveOpenPicker(null);
  }

  return { openPicker, error };
}
