import { useTranslation } from 'react-i18next';

import { usePerson } from '../../../hooks/operator/usePerson';
import Card from '../../ui/Card';
import DataState from '../../ui/DataState';
import Divider from '../../ui/Divider';
import Text from '../../ui/Text';
import PersonRow from '../people/PersonRow';

function Party({ userId }) {
  const query = usePerson(userId);
  return (
    <DataState query={query} skeletonShape="inline" compact>
      {(person) => <PersonRow person={person} />}
    </DataState>
  );
}

export default function PartiesCard({ task }) {
  const { t } = useTranslation('operator');
  return (
    <Card title={t('sections.people')}>
      <Party userId={task.advocateId} />
      <Divider />
      {task.runnerId ? (
        <Party userId={task.runnerId} />
      ) : (
        <Text color="textSecondary">{t('oversight.noRunner')}</Text>
      )}
    </Card>
  );
}
