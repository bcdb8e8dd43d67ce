import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';

/** `action` holds the props of a Button. */
export default function EmptyState({
  icon = 'file-tray-outline',
  tone,
  title,
  message,
  action,
  children,
}) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} style={styles.icon} />
      <Stack gap="xs" style={styles.text}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl },
  icon: { borderRadius: radii.round },
  text: { width: '100%', maxWidth: 420 },
});
