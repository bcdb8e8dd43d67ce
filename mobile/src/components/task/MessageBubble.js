import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/text/useFormatters';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

export default function MessageBubble({ message, senderName, isOutgoing }) {
  const { formatInstant } = useFormatters();
  return (
    <Stack gap="xs" accessible align={isOutgoing ? 'flex-end' : 'flex-start'}>
      <Stack style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}>
        <Text color={isOutgoing ? 'onDark' : 'text'} selectable>
          {message.text}
        </Text>
      </Stack>
      <Text variant="caption" color="textSecondary">
        {`${senderName} · ${formatInstant(message.sentAt)}`}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
  },
  outgoing: { backgroundColor: colors.action, borderBottomRightRadius: radii.small },
  incoming: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: radii.small,
  },
});
