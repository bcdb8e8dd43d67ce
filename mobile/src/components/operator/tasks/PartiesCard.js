import { useTranslation } from 'react-i18next';

import { usePerson } from '../../../hooks/operator/usePerson';
import Card from '../../ui/Card';
import DataState from '../../ui/DataState';
import Divider from '../../ui/Divider';
import Text from '../../ui/Text';
import PersonRow from '../people/PersonRow';

export default function PartiesCard({ task }) {
  const { t } = useTranslation('operator');
  const advocate = usePerson(task.advocateId);
  const runner = usePerson(task.runnerId);
  return (
    <DataState query={advocate} skeletonCount={1}>
      {(person) => (
        <Card title={t('sections.people')}>
          <PersonRow person={person} />
          <Divider />
          {runner.data && <PersonRow person={runner.data} />}
          {!task.runnerId && <Text color="textSecondary">{t('oversight.noRunner')}</Text>}
        </Card>
      )}
    </DataState>
  );
}
