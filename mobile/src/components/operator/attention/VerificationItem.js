import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import WaitingItem from '../WaitingItem';

export default function VerificationItem({ item: verification }) {
  const { t } = useTranslation('operator');
  const navigation = useNavigation();
  return (
    <WaitingItem
      icon="id-card-outline"
      tone="info"
      title={verification.fullName}
      description={t(`review.kind.${verification.kind}`)}
      since={verification.submittedAt}
      onPress={() => navigation.navigate('Review', { verificationId: verification.id })}
    />
  );
}
