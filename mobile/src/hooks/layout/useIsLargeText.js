import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../../constants/theme';

/** Whether the system font is too large for two texts to share a row on a phone. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
}
