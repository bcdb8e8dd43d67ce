import { StyleSheet, View } from 'react-native';

import { alignStyles, gapStyles } from './propStyles';

/** A column. With `fill` it takes the remaining width of the Row that holds it. */
export default function Stack({ gap = 'md', align, fill = false, style, ...props }) {
  return (
    <View style={[gapStyles[gap], alignStyles[align], fill && styles.fill, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
