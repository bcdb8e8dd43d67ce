// Who may run each command. A row is `[command, allowedCallers, buildInput(records), variant?]`;
// every caller that it does not list must be refused.
import { ADVOCATES, RUNNERS, SUSPENDED_USERS } from './support/accessFixture.js';
import { UPLOAD } from './support/prepareInput.js';

export const EVERYONE = 'everyone';
export const NOBODY = [];
const OPERATOR = ['operator'];
const PARTIES = ['advocate', 'runner'];
const WITHOUT_ROLE = ['noRole', 'mismatchedClaim'];
const CUSTOMERS = [...ADVOCATES, ...RUNNERS, ...SUSPENDED_USERS];

const reason = 'Checked by phone.';
const month = '2027-01';
const selectTask = ({ id, version }) => ({ taskId: id, version });

const ACCOUNT_ROWS = [
  ['signIn.requestCode', EVERYONE, () => ({ email: 'new@example.com' })],
  [
    'signIn.verifyCode',
    EVERYONE,
    ({ signInClient }) => ({ email: signInClient.email, code: signInClient.readCode() }),
  ],
  ['account.chooseRole', [...WITHOUT_ROLE, ...ADVOCATES], () => ({ role: 'advocate' })],
  [
    'account.submitAdvocateVerification',
    ['pendingAdvocate'],
    () => ({
      fullName: 'Anita',
      enrolmentId: 'D/1/2015',
      stateBar: 'DELHI',
      idCardUploadId: UPLOAD,
    }),
  ],
  [
    'account.submitRunnerVerification',
    RUNNERS,
    () => ({
      fullName: 'Ravi',
      phone: '9876543210',
      aadhaarLast4: '0042',
      frontUploadId: UPLOAD,
      backUploadId: UPLOAD,
      courts: ['ROHINI'],
      consent: true,
    }),
  ],
  ['account.updatePhone', RUNNERS, () => ({ phone: '9876543210' })],
  ['account.updatePortrait', RUNNERS, () => ({ uploadId: UPLOAD })],
  ['account.dropCourt', RUNNERS, () => ({ court: 'TIS_HAZARI' })],
  [
    'account.updateBilling',
    ADVOCATES,
    () => ({ name: 'Anita', address: 'Delhi', stateCode: '07' }),
  ],
  ['account.requestDeletion', [...WITHOUT_ROLE, ...CUSTOMERS], () => ({})],
  ['account.withdrawDeletion', [...WITHOUT_ROLE, ...CUSTOMERS], () => ({})],
  [
    'people.reviewVerification',
    OPERATOR,
    ({ verificationId }) => ({ verificationId, decision: 'approved' }),
  ],
  ['people.findDuplicates', OPERATOR, ({ verificationId }) => ({ verificationId })],
  ['people.findPeople', OPERATOR, ({ advocate }) => ({ query: advocate.fullName })],
  ['people.suspendUser', OPERATOR, ({ advocate }) => ({ userId: advocate.id, reason })],
  ['people.restoreUser', OPERATOR, ({ advocate }) => ({ userId: advocate.id })],
  ['people.getErasureBlockers', OPERATOR, ({ advocate }) => ({ userId: advocate.id })],
  ['people.eraseUser', OPERATOR, ({ noRole }) => ({ userId: noRole.id })],
];

const TASK_ROWS = [
  [
    'drafts.saveDraft',
    ['advocate'],
    ({ draft }) => ({ ...draft, taskId: draft.id, caseTitle: 'Edited' }),
  ],
  [
    'drafts.saveDraft',
    ['advocate', 'otherAdvocate'],
    ({ draft }) => ({ ...draft, taskId: 'new-draft' }),
    'new draft',
  ],
  ['drafts.discardDraft', ['advocate'], ({ draft }) => selectTask(draft)],
  [
    'drafts.copyTask',
    ['advocate'],
    ({ doneTask, draft }) => ({
      sourceTaskId: doneTask.id,
      taskId: draft.id,
      filingDate: draft.filingDate,
      withDocuments: true,
    }),
  ],
  [
    'tasks.acceptTask',
    ['runner', 'formerRunner', 'courtRunner'],
    ({ postedTask }) => selectTask(postedTask),
  ],
  ['tasks.acceptTask', ['runner'], ({ blockedTask }) => selectTask(blockedTask), 'taken'],
  ['tasks.acceptTask', NOBODY, ({ draft }) => selectTask(draft), 'draft'],
  ['tasks.markOnTheWay', ['runner'], ({ blockedTask }) => selectTask(blockedTask)],
  ['tasks.markAtCourt', ['runner'], ({ onTheWayTask }) => selectTask(onTheWayTask)],
  [
    'tasks.submitReceipt',
    ['runner'],
    ({ atCourtTask }) => ({ ...selectTask(atCourtTask), uploadId: UPLOAD }),
  ],
  ['tasks.confirmTask', ['advocate'], ({ submittedTask }) => selectTask(submittedTask)],
  ['tasks.cancelTask', ['advocate'], ({ onTheWayTask }) => selectTask(onTheWayTask)],
  ['tasks.sendMessage', PARTIES, ({ atCourtTask }) => ({ taskId: atCourtTask.id, text: reason })],
  [
    'tasks.sendMessage',
    NOBODY,
    ({ cancelledTask }) => ({ taskId: cancelledTask.id, text: reason }),
    'cancelled',
  ],
  [
    'tasks.reportBlocker',
    ['runner'],
    ({ atCourtTask }) => ({
      taskId: atCourtTask.id,
      reason: 'counter_closed',
      slipUploadId: UPLOAD,
    }),
  ],
  ['tasks.clearBlocker', PARTIES, ({ blockedTask }) => selectTask(blockedTask)],
  ['tasks.abandonTask', ['runner'], ({ blockedTask }) => selectTask(blockedTask)],
  [
    'courts.saveCourtCalendar',
    OPERATOR,
    () => ({ court: 'ROHINI', closures: [], workingDays: [] }),
  ],
  ['files.requestUpload', [...ADVOCATES, ...RUNNERS], () => ({ uploadId: 'new', sizeBytes: 10 })],
  [
    'files.requestUploads',
    [...ADVOCATES, ...RUNNERS],
    () => ({ uploads: [{ uploadId: 'new', sizeBytes: 10 }] }),
  ],
  [
    'files.attachDocuments',
    ['advocate'],
    ({ draft }) => ({ taskId: draft.id, uploads: [{ uploadId: UPLOAD, name: 'Annexure.jpg' }] }),
  ],
  [
    'files.attachDocument',
    ['advocate'],
    ({ draft }) => ({ taskId: draft.id, uploadId: UPLOAD, name: 'Annexure.jpg' }),
  ],
  [
    'files.removeDocument',
    ['advocate'],
    ({ draft }) => ({ taskId: draft.id, documentId: draft.documentId }),
  ],
];

const MONEY_ROWS = [
  [
    'payments.createPayment',
    ['advocate'],
    ({ draft }) => ({ taskId: draft.id, expectedTotalPaise: 439_40 }),
  ],
  [
    'payments.checkPayment',
    ['advocate', 'operator'],
    ({ doneTask }) => ({ paymentId: doneTask.paymentId }),
  ],
  ['payments.retryRefund', OPERATOR, ({ refund }) => ({ refundId: refund.id })],
  ['payments.takeOverRefund', OPERATOR, ({ refusedRefund }) => ({ refundId: refusedRefund.id })],
  [
    'payments.recordManualRefund',
    OPERATOR,
    ({ takenOverRefund }) => ({ refundId: takenOverRefund.id, bankReference: 'UTR1234' }),
  ],
  [
    'payments.releaseRefund',
    OPERATOR,
    ({ takenOverRefund }) => ({ refundId: takenOverRefund.id, reason }),
  ],
  [
    'payments.voidManualRefund',
    OPERATOR,
    ({ manualRefund }) => ({
      refundId: manualRefund.id,
      bankReference: manualRefund.refundRef,
      reason,
    }),
  ],
  ['fees.setCourtFeeCap', OPERATOR, () => ({ courtFeeCapPaise: 100_00 })],
  [
    'fees.setServiceFee',
    OPERATOR,
    () => ({ code: 'CC', baseFeePaise: 1_00, runnerPayoutPaise: 1_00, active: true }),
  ],
  [
    'earnings.claimCourtFee',
    ['runner'],
    ({ submittedTask }) => ({
      taskId: submittedTask.id,
      amountPaise: 70_00,
      proofUploadId: UPLOAD,
    }),
  ],
  ['earnings.getSummary', [...RUNNERS, 'suspendedRunner'], () => ({ month })],
  ['earnings.setUpiId', RUNNERS, () => ({ upiId: 'desk@okbank' })],
  ['payouts.listOwed', OPERATOR, () => ({})],
  ['payouts.startPayout', OPERATOR, ({ formerRunner }) => ({ runnerId: formerRunner.id })],
  ['payouts.releasePayout', OPERATOR, ({ payoutId }) => ({ payoutId })],
  ['payouts.markPayoutPaid', OPERATOR, ({ payoutId }) => ({ payoutId, bankReference: 'UTR1234' })],
  ['books.getMonth', OPERATOR, () => ({ month })],
  ['paperwork.getAdvocateMonth', [...ADVOCATES, 'suspendedAdvocate'], () => ({ month })],
  ['disputes.openDispute', PARTIES, ({ doneTask }) => ({ taskId: doneTask.id, text: reason })],
  ['disputes.withdrawDispute', ['advocate'], ({ disputeId }) => ({ disputeId })],
  ['disputes.resolveDispute', OPERATOR, ({ disputeId }) => ({ disputeId, reason })],
  ...['confirmTask', 'cancelTask', 'voidReceipt'].map((name) => [
    `oversight.${name}`,
    OPERATOR,
    ({ submittedTask }) => ({ ...selectTask(submittedTask), reason }),
  ]),
  ['oversight.refundTask', OPERATOR, ({ doneTask }) => ({ ...selectTask(doneTask), reason })],
  [
    'oversight.settleCourtFee',
    OPERATOR,
    ({ claimedTask }) => ({ taskId: claimedTask.id, approvedPaise: 60_00, reason }),
  ],
];

function createTaskFileRow(kind, taskName, allowedCallers) {
  const buildInput = ({ [taskName]: task }) => ({
    kind,
    taskId: task.id,
    documentId: task.documentId,
  });
  return ['files.getFileLink', allowedCallers, buildInput, `${kind} of ${taskName}`];
}

const FILE_LINK_ROWS = [
  createTaskFileRow('document', 'draft', ['advocate', 'operator']),
  createTaskFileRow('document', 'postedTask', ['advocate', 'operator']),
  createTaskFileRow('document', 'onTheWayTask', ['advocate', 'operator']),
  createTaskFileRow('document', 'atCourtTask', [...PARTIES, 'operator']),
  createTaskFileRow('document', 'doneTask', ['advocate', 'operator']),
  createTaskFileRow('document', 'cancelledTask', ['advocate', 'operator']),
  createTaskFileRow('receipt', 'doneTask', [...PARTIES, 'operator']),
  createTaskFileRow('receipt', 'cancelledTaskWithReceipt', [
    'advocate',
    'formerRunner',
    'operator',
  ]),
  createTaskFileRow('slip', 'blockedTask', [...PARTIES, 'operator']),
  createTaskFileRow('slip', 'cancelledTask', ['advocate', 'operator']),
  createTaskFileRow('proof', 'doneTask', ['runner', 'operator']),
  createTaskFileRow('portrait', 'doneTask', [...PARTIES, 'operator']),
  [
    'files.getFileLink',
    ['runner', 'operator'],
    ({ runner }) => ({ kind: 'portrait', userId: runner.id }),
    'portrait of runner',
  ],
  [
    'files.getFileLink',
    OPERATOR,
    ({ verificationId }) => ({ kind: 'idImage', verificationId, imageIndex: 0 }),
    'idImage of pendingRunner',
  ],
  [
    'paperwork.getFilingRecordLink',
    ['advocate', 'operator'],
    ({ doneTask }) => selectTask(doneTask),
  ],
  [
    'paperwork.getTaxDocumentLink',
    ['advocate', 'suspendedAdvocate', 'operator'],
    ({ doneTask }) => ({ taxDocumentId: doneTask.paymentId }),
  ],
  ['paperwork.getStatementLink', [...CUSTOMERS, 'operator'], () => ({ month })],
  ['payouts.getPayoutCsvLink', OPERATOR, ({ payoutId }) => ({ payoutIds: [payoutId] })],
];

export const COMMAND_ROWS = [...ACCOUNT_ROWS, ...TASK_ROWS, ...MONEY_ROWS, ...FILE_LINK_ROWS].map(
  ([command, allowedCallers, buildInput, variant]) => ({
    title: variant ? `${command} (${variant})` : command,
    command,
    allowedCallers,
    buildInput,
  }),
);
