import { useEffect, useRef } from 'react';

import { useTaskActions } from '../../hooks/task/useTaskActions';
import PaperworkCard from '../billing/PaperworkCard';
import RefundsCard from '../billing/RefundsCard';
import DocumentList from '../files/DocumentList';
import ReceiptCard from '../files/ReceiptCard';
import BlockerCard from '../task/BlockerCard';
import CaseDetailsCard from '../task/CaseDetailsCard';
import DisputesCard from '../task/DisputesCard';
import ReportProblemButton from '../task/ReportProblemButton';
import TaskHeaderCard from '../task/TaskHeaderCard';
import TaskTimeline from '../task/TaskTimeline';
import DataState from '../ui/DataState';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import CancellationCard from './CancellationCard';
import CourtClosedBanner from './CourtClosedBanner';
import PaidFeesCard from './PaidFeesCard';
import PostAgainButton from './PostAgainButton';
import RunnerCard from './RunnerCard';
import TaskCommandButton from './TaskCommandButton';
import TaskStatusText from './TaskStatusText';

/** `query` is a useTask result for a task that is no longer a draft. */
export default function PaidTask({ query }) {
  const task = query.data;
  const canPostAgain = useTaskActions(task).isAllowed('copyToDraft');
  const hasEnded = task.endedAt !== null;
  const isSubmitted = task.status === 'submitted';
  const isBlocked = Boolean(task.blocker) && !hasEnded;

  const scrollRef = useRef(null);
  // A report is listed near the top of the screen, far from the button that sends it.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [task.openDisputeCount]);

  function renderFooter() {
    if (isSubmitted) return <TaskCommandButton task={task} action="confirm" />;
    return canPostAgain && hasEnded ? <PostAgainButton task={task} /> : null;
  }

  return (
    <Screen cachedAt={query.cachedAt} footer={renderFooter()} scrollRef={scrollRef}>
      <DataState query={query}>
        {() => (
          <TaskHeaderCard task={task}>
            <Text variant="strong" color="onDark" numberOfLines={2}>
              {task.caseTitle}
            </Text>
            <TaskStatusText task={task} />
          </TaskHeaderCard>
        )}
      </DataState>
      <CourtClosedBanner task={task} />
      <BlockerCard task={task} />
      {/* A blocker is usually resolved with a corrected document, so the list moves up beside it. */}
      {isBlocked && <DocumentList task={task} />}
      <DisputesCard task={task} />
      <RefundsCard taskId={task.id} />
      <ReceiptCard task={task} />
      {/* The alternative to confirming a receipt is offered beside it. */}
      {isSubmitted && <ReportProblemButton task={task} />}
      <CancellationCard task={task} />
      <RunnerCard task={task} />
      <TaskTimeline task={task} />
      <CaseDetailsCard task={task} />
      {!isBlocked && <DocumentList task={task} />}
      <PaidFeesCard taskId={task.id} />
      <PaperworkCard task={task} />
      {canPostAgain && !hasEnded && <PostAgainButton task={task} variant="secondary" />}
      {!isSubmitted && <ReportProblemButton task={task} />}
    </Screen>
  );
}
