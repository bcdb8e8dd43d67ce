import { isCancellationWindowOpen } from '@dasti/domain/taskGuards';
import { useEffect, useRef } from 'react';

import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/server/useIsOnline';
import { useReceiptForm } from '../../hooks/runner/useReceiptForm';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import DocumentList from '../files/DocumentList';
import ReceiptCard from '../files/ReceiptCard';
import BlockerCard from '../task/BlockerCard';
import CaseDetailsCard from '../task/CaseDetailsCard';
import DisputesCard from '../task/DisputesCard';
import ReportProblemButton from '../task/ReportProblemButton';
import TaskTimeline from '../task/TaskTimeline';
import Screen from '../ui/Screen';
import AdvocateCard from './AdvocateCard';
import CourtFeeClaimCard from './CourtFeeClaimCard';
import GiveUpButton from './GiveUpButton';
import ReceiptFormCard from './ReceiptFormCard';
import RunnerTaskHeader from './RunnerTaskHeader';
import StepButton from './StepButton';
import SubmitReceiptButton from './SubmitReceiptButton';
import TaskAlerts from './TaskAlerts';
import TaskEarnings from './TaskEarnings';

const TRAVEL_ACTIONS = ['markOnTheWay', 'markAtCourt'];
const RECEIPT_ACTIONS = ['submitReceipt', 'replaceReceipt'];

export default function AssignedTaskView({ task, cachedAt, children }) {
  const isOnline = useIsOnline();
  const actions = useTaskActions(task);
  const receiptForm = useReceiptForm(task);
  const travelAction = TRAVEL_ACTIONS.find(actions.isAllowed);
  const receiptAction = RECEIPT_ACTIONS.find(actions.isAllowed);
  // A runner who lost the signal before marking "At court" can still keep the receipt.
  const mayFileOffline = !isOnline && !isCancellationWindowOpen(task, actions.now);
  const isReceiptEarly = Boolean(travelAction) && (mayFileOffline || receiptForm.hasFile);

  const scrollRef = useRef(null);
  const receiptCardRef = useRef(null);
  // Each of these changes puts the next thing to do at the top of the screen.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [task.status, task.blockedAt, task.receiptId, task.openDisputeCount]);

  function scrollToReceipt() {
    receiptCardRef.current.measure((x, y) => scrollRef.current.scrollTo({ y: y - spacing.lg }));
  }

  function renderFooter() {
    if (travelAction) return <StepButton key={travelAction} task={task} action={travelAction} />;
    return receiptAction ? (
      <SubmitReceiptButton
        task={task}
        form={receiptForm}
        action={receiptAction}
        onInvalid={scrollToReceipt}
      />
    ) : null;
  }

  return (
    <Screen cachedAt={cachedAt} footer={renderFooter()} scrollRef={scrollRef}>
      {children}
      <RunnerTaskHeader task={task} />
      <TaskAlerts task={task} actions={actions} />
      <BlockerCard task={task}>
        {actions.isAllowed('abandon') && <GiveUpButton task={task} />}
      </BlockerCard>
      <DisputesCard task={task} />
      {(Boolean(receiptAction) || isReceiptEarly) && (
        <ReceiptFormCard ref={receiptCardRef} task={task} form={receiptForm} />
      )}
      <TaskEarnings task={task} />
      <CourtFeeClaimCard task={task} />
      <AdvocateCard task={task} canReportBlocker={actions.isAllowed('reportBlocker')} />
      <ReceiptCard task={task} />
      <CaseDetailsCard task={task} />
      <DocumentList task={task} />
      <TaskTimeline task={task} />
      <ReportProblemButton task={task} />
    </Screen>
  );
}
