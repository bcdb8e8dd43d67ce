import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import InfoRow from '../ui/InfoRow';
import { describeVerification } from './verificationStates';

export default function VerificationCard({ user }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { tone, icon, titleKey } = describeVerification(user);
  const idName = t(user.role === 'runner' ? 'labels.aadhaar' : 'labels.enrolmentId');

  return (
    <Card title={t('verification.title')}>
      <InfoRow
        icon={icon}
        tone={tone}
        label={t(titleKey)}
        description={user.enrolmentId ? `${idName} ${user.enrolmentId}` : idName}
        onPress={() => navigation.navigate('Verification')}
      />
    </Card>
  );
}
