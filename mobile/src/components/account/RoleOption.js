import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import InfoRow from '../ui/InfoRow';

export default function RoleOption({ icon, title, description, onPress }) {
  return (
    <Card label={title} accessibilityHint={description} style={styles.card} onPress={onPress}>
      <InfoRow
        icon={icon}
        label={title}
        description={description}
        emphasized
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, backgroundColor: colors.page },
});
