import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { queryTaskDisputes } from '../../api/tasks';
import { useLiveList } from '../../hooks/useLiveList';
import { useSession } from '../../hooks/useSession';
import { useTaskActions } from '../../hooks/useTaskActions';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import DisputeItem from './DisputeItem';
import ReportProblemButton from './ReportProblemButton';

export default function DisputesCard({ task, renderDisputeActions }) {
  const { t } = useTranslation('task');
  const { actor } = useSession();
  const { isAllowed } = useTaskActions(task);
  // Feed fields lack `hasDispute`, so only an explicit false saves the query.
  const query = task.hasDispute === false ? null : queryTaskDisputes(task.id, actor);
  const { items: disputes } = useLiveList(query, { persist: true });
  const hasOwnOpenDispute = disputes.some(
    ({ state, raisedBy }) => state === 'open' && raisedBy === actor.id,
  );

  return (
    <>
      {disputes.length > 0 && (
        <Card title={t('disputes.title')}>
          {disputes.map((dispute, index) => (
            <Fragment key={dispute.id}>
              {index > 0 && <Divider />}
              <DisputeItem dispute={dispute}>{renderDisputeActions?.(dispute)}</DisputeItem>
            </Fragment>
          ))}
        </Card>
      )}
      {isAllowed('openDispute') && !hasOwnOpenDispute && <ReportProblemButton taskId={task.id} />}
    </>
  );
}
