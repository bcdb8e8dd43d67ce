import DocumentList from '../../components/files/DocumentList';
import ReceiptCard from '../../components/files/ReceiptCard';
import AuditCard from '../../components/operator/audit/AuditCard';
import Columns from '../../components/operator/Columns';
import CourtFeeClaimCard from '../../components/operator/tasks/CourtFeeClaimCard';
import PartiesCard from '../../components/operator/tasks/PartiesCard';
import ResolveDisputeButton from '../../components/operator/tasks/ResolveDisputeButton';
import TaskActionsCard from '../../components/operator/tasks/TaskActionsCard';
import TaskMoneyCard from '../../components/operator/tasks/TaskMoneyCard';
import TaskWarnings from '../../components/operator/tasks/TaskWarnings';
import BlockerCard from '../../components/task/BlockerCard';
import CaseDetailsCard from '../../components/task/CaseDetailsCard';
import DisputesCard from '../../components/task/DisputesCard';
import MessagesButton from '../../components/task/MessagesButton';
import TaskHeaderCard from '../../components/task/TaskHeaderCard';
import TaskTimeline from '../../components/task/TaskTimeline';
import Card from '../../components/ui/Card';
import DataState from '../../components/ui/DataState';
import Screen from '../../components/ui/Screen';
import { useMarkTaskNoticesRead } from '../../hooks/task/useMarkTaskNoticesRead';
import { useTask } from '../../hooks/task/useTask';

function renderTask(task) {
  const decisionColumn = (
    <>
      <TaskHeaderCard task={task} />
      <TaskWarnings task={task} />
      <BlockerCard task={task} />
      <DisputesCard
        task={task}
        renderDisputeActions={(dispute) => <ResolveDisputeButton task={task} dispute={dispute} />}
      />
      {task.hasDispute && task.runnerId && (
        <Card>
          <MessagesButton task={task} />
        </Card>
      )}
      <CourtFeeClaimCard task={task} />
      <TaskActionsCard task={task} />
      <ReceiptCard task={task} />
      <PartiesCard task={task} />
    </>
  );
  const recordColumn = (
    <>
      <CaseDetailsCard task={task} />
      <DocumentList task={task} />
      <TaskMoneyCard task={task} />
      {task.status !== 'draft' && <TaskTimeline task={task} />}
      <AuditCard subject={{ taskId: task.id }} />
    </>
  );
  return <Columns left={decisionColumn} right={recordColumn} />;
}

export default function OperatorTaskScreen({ route }) {
  const query = useTask(route.params.taskId);
  useMarkTaskNoticesRead(route.params.taskId);
  return (
    <Screen cachedAt={query.cachedAt}>
      <DataState query={query} skeletonShape="detail">
        {renderTask}
      </DataState>
    </Screen>
  );
}
