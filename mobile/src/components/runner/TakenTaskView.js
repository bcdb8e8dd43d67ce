import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';

export default function TakenTaskView() {
  const { t } = useTranslation('runner');
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="people-outline"
        tone="warning"
        title={t('errors:already_taken')}
        message={t('open.takenMessage')}
        action={{
          title: t('findTasks'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
        }}
      />
    </Screen>
  );
}
