import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gradients, radii, shadows, spacing } from '../../constants/theme';
import { useSession } from '../../hooks/account/useSession';
import PortraitAvatar from '../files/PortraitAvatar';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

export default function AccountHeroCard() {
  const { t } = useTranslation('account');
  const { user, runnerProfile } = useSession();
  const revision = runnerProfile?.portraitFileKey;
  const portrait = revision ? { kind: 'portrait', userId: user.id, revision } : null;

  return (
    <LinearGradient colors={gradients.hero} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Row gap="lg">
        <PortraitAvatar name={user.fullName} file={portrait} size={60} />
        <Stack gap="none" fill>
          {Boolean(user.role) && (
            <Text variant="label" color="onDarkMuted">
              {t(`roles.${user.role}`)}
            </Text>
          )}
          {Boolean(user.fullName) && (
            <Text variant="title" color="onDark">
              {user.fullName}
            </Text>
          )}
          <Text variant="caption" color="onDarkMuted">
            {user.email}
          </Text>
        </Stack>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.raised, padding: spacing.lg, borderRadius: radii.hero },
});
