import { StyleSheet } from 'react-native';

import CountBadge from '../components/ui/CountBadge';
import IconTile from '../components/ui/IconTile';
import Stack from '../components/ui/Stack';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { colors, radii, spacing } from '../constants/theme';
import { useBadgeLabel } from './useBadgeLabel';

/** `badge` holds the props of a CountBadge. */
export default function DrawerItem({ label, icon, badge, isCurrent, onPress }) {
  const accessibleLabel = useBadgeLabel(label, badge);
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.current]}
    >
      <IconTile icon={isCurrent ? icon : `${icon}-outline`} size={34} />
      <Stack fill>
        <Text variant="strong" color={isCurrent ? 'onDark' : 'text'}>
          {label}
        </Text>
      </Stack>
      <CountBadge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm - 1,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.action },
});
