import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getFeedTaskPath, getRefundPath } from '../../../api/queries/paths';
import { usePerson } from '../../../hooks/operator/usePerson';
import { useFormatters } from '../../../hooks/text/useFormatters';
import { useLiveDocument } from '../../../hooks/server/useLiveDocument';
import InfoRow from '../../ui/InfoRow';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import VoidManualRefundButton from '../VoidManualRefundButton';
import { describeAuditDetails } from './describeAuditDetails';

/** With `showsSubject`, the entry names the task or person that it concerns and opens them. */
export default function AuditEntry({ entry, showsSubject = false }) {
  const { t } = useTranslation('operator');
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const { taskId, userId } = showsSubject ? entry : {};
  const operator = usePerson(entry.operatorId).data;
  const person = usePerson(userId).data;
  const task = useLiveDocument(taskId ? getFeedTaskPath(taskId) : null).data;
  // The refund of a discarded draft has no task screen, so the log offers to void its transfer.
  const offersVoid = showsSubject && entry.action === 'recordManualRefund';
  const refund = useLiveDocument(offersVoid ? getRefundPath(entry.details.refundId) : null).data;

  const summary = [task?.reference, person?.fullName, ...describeAuditDetails(entry.details, t)]
    .filter(Boolean)
    .join(' · ');
  const byline = [operator?.fullName, formatInstant(entry.at)].filter(Boolean).join(' · ');
  const openSubject = () =>
    taskId
      ? navigation.navigate('TaskDetail', { taskId })
      : navigation.navigate('Person', { userId });

  return (
    <Stack gap="xs">
      <InfoRow
        label={t([`audit.action.${entry.action}`, 'audit.otherAction'])}
        description={summary}
        emphasized
        onPress={taskId || userId ? openSubject : undefined}
      />
      {entry.reason && <Text>{`“${entry.reason}”`}</Text>}
      <Text variant="caption" color="textSecondary">
        {byline}
      </Text>
      {refund && refund.refundRef === entry.details.bankReference && (
        <VoidManualRefundButton key={refund.id} refund={refund} />
      )}
    </Stack>
  );
}
