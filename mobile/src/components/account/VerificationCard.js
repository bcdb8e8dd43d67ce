import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import InfoRow from '../ui/InfoRow';
import { describeVerification } from './verificationStates';

export default function VerificationCard({ user }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { tone, icon, titleKey, messageKey } = describeVerification(user);
  const enrolmentText = user.enrolmentId && `${t('labels.enrolmentId')} ${user.enrolmentId}`;

  return (
    <Card title={t('verification.title')}>
      <InfoRow
        icon={icon}
        tone={tone}
        label={t(titleKey)}
        description={enrolmentText || t(messageKey)}
        onPress={() => navigation.navigate('Verification')}
      />
    </Card>
  );
}
