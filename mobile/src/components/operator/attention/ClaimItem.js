import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import WaitingItem from '../WaitingItem';

export default function ClaimItem({ item: claim }) {
  const { t } = useTranslation('operator');
  const navigation = useNavigation();
  const { amountPaise, quotedPaise } = claim;
  return (
    <WaitingItem
      icon="cash-outline"
      tone="warning"
      title={claim.reference}
      description={t('attention.claimSummary', { amountPaise, quotedPaise })}
      since={claim.createdAt}
      onPress={() => navigation.navigate('TaskDetail', { taskId: claim.taskId })}
    />
  );
}
