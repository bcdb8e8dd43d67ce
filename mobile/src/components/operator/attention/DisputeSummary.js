import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import InfoRow from '../../ui/InfoRow';
import WaitingItem from '../WaitingItem';

export default function DisputeSummary({ item: dispute }) {
  const { t } = useTranslation('operator');
  const navigation = useNavigation();
  const isOpen = dispute.state === 'open';
  const props = {
    icon: 'flag-outline',
    description: `${t(`role.${dispute.raisedByRole}`)}: ${dispute.text}`,
    onPress: () => navigation.navigate('TaskDetail', { taskId: dispute.taskId }),
  };
  if (isOpen)
    return (
      <WaitingItem tone="danger" title={dispute.reference} since={dispute.createdAt} {...props} />
    );
  return <InfoRow tone="neutral" label={dispute.reference} {...props} />;
}
