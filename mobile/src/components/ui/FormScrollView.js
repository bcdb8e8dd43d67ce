import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';

/** A TextField calls these functions with its container view. */
export const FormScrollContext = createContext({ setFieldFocus() {}, scrollToField() {} });

/** Keeps the focused field, with its label and error, centred in the area above the keyboard. */
export default function FormScrollView({ ref, children, ...props }) {
  const scrollViewRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const viewportHeightRef = useRef(0);
  useImperativeHandle(ref, () => scrollViewRef.current);

  const scrollToField = useCallback((field) => {
    const scrollView = scrollViewRef.current;
    field?.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
      scrollView.scrollTo({ y: Math.max(0, y - (viewportHeightRef.current - height) / 2) });
    });
  }, []);

  function scrollToFocusedField() {
    if (Keyboard.isVisible()) scrollToField(focusedFieldRef.current);
  }

  function setFieldFocus(field, isFocused) {
    if (isFocused) {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    } else if (focusedFieldRef.current === field) {
      focusedFieldRef.current = null;
    }
  }

  function handleLayout(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onKeyboardDidShow={scrollToFocusedField}
      tabIndex={0}
      {...props}
    >
      <FormScrollContext value={{ setFieldFocus, scrollToField }}>{children}</FormScrollContext>
    </ScrollView>
  );
}
