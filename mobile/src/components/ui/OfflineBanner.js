import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { useIsOnline } from '../../hooks/server/useIsOnline';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function OfflineBanner({ cachedAt }) {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.title}>
        {t('offline')}
      </Text>
      {Boolean(cachedAt) && (
        <Text variant="caption" color="warning">
          {t('savedCopy', { cachedAt })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.backgroundColor,
    borderBottomWidth: 1,
    borderColor: tones.warning.borderColor,
  },
  title: { flexShrink: 0 },
});
