import { StyleSheet } from 'react-native';

import { radii, spacing, tones } from '../../constants/theme';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const TONE_ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

/** `action` holds the props of a Button. */
export default function Banner({ tone = 'info', icon, title, message, action, children }) {
  const { color, ...surface } = tones[tone];
  return (
    <Stack
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, surface]}
    >
      <Row align="flex-start" gap="sm">
        <Icon
          name={icon ?? TONE_ICONS[tone] ?? 'information-circle'}
          color={color}
          style={styles.icon}
        />
        <Stack gap="none" fill>
          {Boolean(title) && (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text style={styles.message}>{message}</Text>}
        </Stack>
      </Row>
      {children}
      {action && <Button variant="secondary" compact {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control, borderWidth: 1 },
  icon: { marginTop: 1 },
  message: { fontSize: 14, lineHeight: 21 },
});
