import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** `action` is an element shown opposite the title. `label` names a card that has `onPress`. */
export default function Card({ title, action, onPress, label, style, children, ...props }) {
  const content = (
    <>
      {Boolean(title) && (
        <Row justify="space-between" gap="sm" wrap>
          <Text variant="label" color="textSecondary" role="heading" aria-level={2}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </>
  );
  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={[styles.card, style]} {...props}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={[styles.card, style]} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.card,
  },
});
