import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/account/useSession';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import { useTaskDisputes } from '../../hooks/task/useTaskDisputes';
import SheetButton from '../ui/SheetButton';
import ReportProblemSheet from './ReportProblemSheet';

export default function ReportProblemButton({ task }) {
  const { t } = useTranslation('task');
  const { actor } = useSession();
  const { isAllowed } = useTaskActions(task);
  const hasOwnOpenDispute = useTaskDisputes(task).some(
    ({ state, raisedBy }) => state === 'open' && raisedBy === actor.id,
  );
  if (!isAllowed('openDispute') || hasOwnOpenDispute) return null;

  return (
    <SheetButton
      title={t('disputes.report')}
      variant="ghost"
      icon="flag-outline"
      renderSheet={(closeSheet) => <ReportProblemSheet taskId={task.id} onClose={closeSheet} />}
    />
  );
}
