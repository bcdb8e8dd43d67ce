import { useNetworkStore } from '../../store/network';

export function useIsOnline() {
  return useNetworkStore((network) => network.isOnline);
}
