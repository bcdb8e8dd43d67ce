import { createContext, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';

/** A TextField calls this with its container and whether it now has focus. */
export const FocusedFieldContext = createContext(() => {});

/** Keeps the focused field, with its label and error, centred in the area above the keyboard. */
export default function FormScrollView({ ref, children, ...props }) {
  const scrollViewRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const viewportHeightRef = useRef(0);
  useImperativeHandle(ref, () => scrollViewRef.current);

  function scrollToFocusedField() {
    if (!Keyboard.isVisible()) return;
    const scrollView = scrollViewRef.current;
    focusedFieldRef.current?.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
      scrollView.scrollTo({ y: Math.max(0, y - (viewportHeightRef.current - height) / 2) });
    });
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
      <FocusedFieldContext value={setFieldFocus}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
