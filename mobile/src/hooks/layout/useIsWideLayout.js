import { useWindowDimensions } from 'react-native';

import { sizes } from '../../constants/theme';

export function useIsWideLayout() {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
