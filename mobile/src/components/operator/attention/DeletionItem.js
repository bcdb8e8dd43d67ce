import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import WaitingItem from '../WaitingItem';

export default function DeletionItem({ item: person }) {
  const { t } = useTranslation('operator');
  const navigation = useNavigation();
  return (
    <WaitingItem
      icon="trash-outline"
      tone="neutral"
      title={person.fullName ?? t('people.unnamed')}
      description={person.email}
      since={person.deletionRequestedAt}
      onPress={() => navigation.navigate('Person', { userId: person.id })}
    />
  );
}
