import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's row container. Layout events are asynchronous, and FlashList throws on one whose
 * `index` was removed in the meantime, so stale events are dropped.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
export default function ListCell({ index, onLayout, ...viewProps }) {
  const mountedIndexRef = useRef(null);
  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event) {
    if (mountedIndexRef.current === index) onLayout(event);
  }
  return <View onLayout={handleLayout} {...viewProps} />;
}
