import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

const ENTRY_ANIMATION = { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' };

/** An animated translation that runs from `initialOffset` to 0 when the component mounts. */
export function useEntryOffset(initialOffset) {
  const [offset] = useState(() => new Animated.Value(initialOffset));

  useEffect(() => {
    const animation = Animated.timing(offset, ENTRY_ANIMATION);
    animation.start();
    return () => animation.stop();
  }, [offset]);

  return offset;
}
