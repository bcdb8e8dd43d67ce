import { countGraphemes, normalizeText } from '@dasti/domain/text';
import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import Field, { fieldStyles } from './Field';
import { FormScrollContext } from './FormScrollView';
import Icon from './Icon';
import { INPUT_PRESETS } from './inputPresets';

/** `maxCount` shows a counter and never truncates, so pasted text is not silently cut. */
export default function TextField({
  label,
  isLabelHidden = false,
  value,
  error,
  hint,
  optional,
  preset,
  maxCount,
  icon,
  trailing,
  multiline = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const { setFieldFocus, scrollToField } = useContext(FormScrollContext);
  const fieldRef = useRef(null);

  // Focus reveals only the input, which can leave the error under it behind the screen's footer.
  const hasFocusedError = isFocused && Boolean(error);
  useEffect(() => {
    if (hasFocusedError) scrollToField(fieldRef.current);
  }, [hasFocusedError, scrollToField]);

  function handleFocus() {
    setIsFocused(true);
    setFieldFocus(fieldRef.current, true);
  }

  function handleBlur(event) {
    setIsFocused(false);
    setFieldFocus(fieldRef.current, false);
    onBlur?.(event);
  }

  return (
    <Field
      ref={fieldRef}
      collapsable={false}
      label={isLabelHidden ? null : label}
      optional={optional}
      error={error}
      hint={hint}
      counter={
        maxCount
          ? {
              count: countGraphemes(normalizeText(value, { isMultiline: multiline })),
              max: maxCount,
            }
          : null
      }
      style={style}
    >
      <View
        style={[
          fieldStyles.control,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
          inputProps.readOnly && styles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          value={value}
          multiline={multiline}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.placeholder}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...INPUT_PRESETS[preset]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: spacing.md,
    // Safari zooms the page when an input under 16 px takes focus.
    fontSize: 16,
    color: colors.text,
    // The surrounding control draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { marginLeft: spacing.md },
  readOnly: { backgroundColor: colors.disabled, borderColor: colors.disabled },
  multiline: { minHeight: 84, maxHeight: 160, textAlignVertical: 'top' },
});
