import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, typography } from '../../constants/theme';
import { colorStyles } from './propStyles';

const IsNestedContext = createContext(false);

/** A Text inside another Text inherits the `variant` and `color` that it does not set. */
export default function Text({ variant, color, align, style, children, ...props }) {
  const isNested = useContext(IsNestedContext);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        !isNested && styles.root,
        styles[variant],
        colorStyles[color],
        align && { textAlign: align },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? (
        children
      ) : (
        <IsNestedContext value>{children}</IsNestedContext>
      )}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  root: { ...typography.body, color: colors.text, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  ...typography,
});
