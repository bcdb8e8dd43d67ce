import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import InfoRow from '../ui/InfoRow';
import SupportRow from './SupportRow';

export default function HelpCard({ user }) {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const requestedAt = user.deletionRequestedAt;

  return (
    <Card title={t('profile.help')}>
      <SupportRow />
      <InfoRow
        icon="lock-closed-outline"
        label={t('legal:title.privacy')}
        onPress={() => navigate('Privacy')}
      />
      <InfoRow
        icon="document-text-outline"
        label={t('legal:title.terms')}
        onPress={() => navigate('Terms')}
      />
      {user.role !== 'operator' && (
        <InfoRow
          icon="trash-outline"
          tone="danger"
          label={t('deletion.title')}
          description={requestedAt ? t('deletion.requestedAt', { requestedAt }) : null}
          onPress={() => navigate('DeleteAccount')}
        />
      )}
    </Card>
  );
}
