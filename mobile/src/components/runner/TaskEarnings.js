import { ACTIVE_STATUSES } from '@dasti/domain/taskStatuses';
import { useTranslation } from 'react-i18next';

import { buildTaskAdjustmentsQuery } from '../../api/queries/earnings';
import { getEarningPath } from '../../api/queries/paths';
import { useLiveDocument } from '../../hooks/server/useLiveDocument';
import { useLiveList } from '../../hooks/server/useLiveList';
import AwaitingLineCard from '../earnings/AwaitingLineCard';
import EarningLineCard from '../earnings/EarningLineCard';
import { isAwaitingConfirmation } from './agenda';

/** The amount that awaits confirmation, or the earning and adjustments of a task that has ended. */
export default function TaskEarnings({ task }) {
  const { t } = useTranslation('runner');
  const hasEnded = !ACTIVE_STATUSES.includes(task.status);
  const earning = useLiveDocument(task.status === 'done' ? getEarningPath(task.id) : null, {
    persist: true,
  });
  const adjustments = useLiveList(
    hasEnded ? buildTaskAdjustmentsQuery(task.runnerId, task.id) : null,
    {
      persist: true,
    },
  );
  const title = t('amounts.earning');
  if (isAwaitingConfirmation(task)) return <AwaitingLineCard task={task} title={title} />;

  const lines = earning.data ? [earning.data, ...adjustments.items] : adjustments.items;
  return lines.map((line) => <EarningLineCard key={line.id} line={line} title={title} />);
}
