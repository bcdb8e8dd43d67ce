import { useTranslation } from 'react-i18next';

import { usePerson } from '../../../hooks/operator/usePerson';
import Card from '../../ui/Card';
import DataState from '../../ui/DataState';
import Divider from '../../ui/Divider';
import Text from '../../ui/Text';
import PersonRow from '../people/PersonRow';

export default function PartiesCard({ task }) {
  const { t } = useTranslation('operator');
  const advocateQuery = usePerson(task.advocateId);
  const runnerQuery = usePerson(task.runnerId);
  const runnerRow = task.runnerId ? (
    <DataState query={runnerQuery} skeletonShape="inline" compact>
      {(runner) => <PersonRow person={runner} />}
    </DataState>
  ) : (
    <Text color="textSecondary">{t('oversight.noRunner')}</Text>
  );
  return (
    <DataState query={advocateQuery} skeletonCount={1} compact>
      {(advocate) => (
        <Card title={t('sections.people')}>
          <PersonRow person={advocate} />
          <Divider />
          {runnerRow}
        </Card>
      )}
    </DataState>
  );
}
