import { formatRupees } from '@dasti/domain/money';
import { isHeldByCourtClosure } from '@dasti/domain/taskStatuses';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStoredFile } from '../../hooks/files/useStoredFile';
import { getReceiptStorageKey } from '../../hooks/runner/getReceiptStorageKey';
import TaskCard from '../task/TaskCard';
import Chip from '../ui/Chip';
import Text from '../ui/Text';

export default function RunnerTaskCard({ task, ...cardProps }) {
  const { t } = useTranslation('runner');
  const hasStoredReceipt = useStoredFile(getReceiptStorageKey(task.id)).hasFile;
  const needsReceipt = !task.receiptId && (hasStoredReceipt || task.status === 'submitted');

  function renderTrailing() {
    if (needsReceipt) {
      const label = t(hasStoredReceipt ? 'receipt.unsent' : 'receipt.needed');
      return <Chip tone="warning" icon="receipt" label={label} />;
    }
    if (isHeldByCourtClosure(task))
      return <Chip tone="warning" icon="calendar" label={t('myTasks.courtClosed')} />;
    return (
      <Text variant="heading" color="success" style={styles.payout}>
        {formatRupees(task.payoutPaise)}
      </Text>
    );
  }

  return (
    <TaskCard task={task} {...cardProps}>
      {renderTrailing()}
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  payout: { marginLeft: 'auto' },
});
