import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { buildPersonTasksQuery } from '../../../api/queries/operator';
import { useFormatters } from '../../../hooks/text/useFormatters';
import { useLiveList } from '../../../hooks/server/useLiveList';
import TaskStatusChip from '../../task/TaskStatusChip';
import InfoRow from '../../ui/InfoRow';
import ListCard from '../ListCard';

const PAGE_SIZE = 10;

export default function PersonTasksCard({ person }) {
  const { t } = useTranslation('operator');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const tasks = useLiveList(buildPersonTasksQuery(person), { pageSize: PAGE_SIZE });

  function renderTask(task) {
    return (
      <InfoRow
        label={task.reference}
        description={`${t(`terms:court.${task.court}`)} · ${formatDate(task.filingDate)}`}
        trailing={<TaskStatusChip status={task.status} />}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      />
    );
  }

  return (
    <ListCard
      title={t('person.tasks')}
      list={tasks}
      emptyText={t('person.noTasks')}
      renderItem={renderTask}
    />
  );
}
