import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ListHeading({ title, children }) {
  return (
    <Row justify="space-between" gap="sm" wrap style={styles.row}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingLeft: spacing.xs },
});
