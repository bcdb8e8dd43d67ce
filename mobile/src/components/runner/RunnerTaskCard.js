import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { useKeptFile } from '../../hooks/files/useKeptFile';
import { getReceiptStorageKey } from '../../hooks/runner/useReceiptForm';
import TaskCard from '../task/TaskCard';
import Chip from '../ui/Chip';
import Text from '../ui/Text';

export default function RunnerTaskCard({ task, ...cardProps }) {
  const { t } = useTranslation('runner');
  const hasKeptReceipt = useKeptFile(getReceiptStorageKey(task.id)).hasFile;
  const needsReceipt = !task.receiptId && (hasKeptReceipt || task.status === 'submitted');
  return (
    <TaskCard task={task} {...cardProps}>
      {needsReceipt ? (
        <Chip
          tone="warning"
          icon="receipt"
          label={t(hasKeptReceipt ? 'receipt.unsent' : 'receipt.needed')}
        />
      ) : (
        <Text variant="heading" color="success">
          {formatRupees(task.payoutPaise)}
        </Text>
      )}
    </TaskCard>
  );
}
