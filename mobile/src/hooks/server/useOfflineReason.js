import { useErrorText } from '../text/useErrorText';
import { useIsOnline } from './useIsOnline';

/** The `disabledReason` of a control that needs the network, or null while online. */
export function useOfflineReason() {
  const isOnline = useIsOnline();
  const getErrorText = useErrorText();
  return isOnline ? null : getErrorText('offline');
}
