import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FormScrollContext } from './FormScrollView';

/**
 * A form field without a text input, rendered by `children({ value, onChange, isInvalid })`. A
 * submitted form focuses its first invalid field, which scrolls this one into view.
 */
export default function FormControl({ control, name, children }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const { scrollToField } = useContext(FormScrollContext);
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({ focus: () => scrollToField(viewRef.current) }));

  return (
    <View ref={viewRef} collapsable={false}>
      {children({ value, onChange, isInvalid: fieldState.invalid })}
    </View>
  );
}
