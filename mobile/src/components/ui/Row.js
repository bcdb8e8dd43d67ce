import { StyleSheet, View } from 'react-native';

import { alignStyles, gapStyles, justifyStyles } from './propStyles';

export default function Row({
  gap = 'md',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        alignStyles[align],
        justifyStyles[justify],
        gapStyles[gap],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
