import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from './Row';

/** Buttons that share a line while their titles fit, and wrap when they do not. */
export default function ButtonRow({ children }) {
  return (
    <Row gap="sm" align="flex-start" wrap>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
