import { StyleSheet } from 'react-native';
import { radii, shadows, spacing } from '../../constants/theme';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** The white card of a BrandScreen. */
export default function BrandCard({ title, subtitle, children }) {
  return (
    <Card style={styles.card}>
      <Stack gap="none">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.raised, padding: spacing.xl, gap: spacing.lg, borderRadius: radii.hero },
});
