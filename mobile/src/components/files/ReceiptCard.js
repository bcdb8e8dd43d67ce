import { IMAGE_MIMES } from '@dasti/domain/fileRules';
import { useTranslation } from 'react-i18next';
import { getReceiptPath } from '../../api/queries/paths';
import { useLiveDocument } from '../../hooks/server/useLiveDocument';
import { useOpenFile } from '../../hooks/files/useOpenFile';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Detail from '../ui/Detail';
import ErrorBanner from '../ui/ErrorBanner';
import InfoRow from '../ui/InfoRow';
import Skeleton from '../ui/Skeleton';
import { describeFile } from './fileDescriptions';
import RemoteImage from './RemoteImage';

/** A larger image is downloaded only on request, to spare mobile data. */
const MAX_PREVIEW_BYTES = 2 * 1024 * 1024;

export default function ReceiptCard({ task }) {
  const { t } = useTranslation('files');
  const receiptPath = task.receiptId ? getReceiptPath(task) : null;
  const { data: receipt, status } = useLiveDocument(receiptPath, { persist: true });
  const opener = useOpenFile('files.getFileLink', { offlineKey: receiptPath });
  if (!receiptPath) return null;

  const file = { kind: 'receipt', taskId: task.id, receiptId: task.receiptId };
  const hasPreview = IMAGE_MIMES.includes(receipt?.mime) && receipt.sizeBytes <= MAX_PREVIEW_BYTES;

  return (
    <Card title={t('receipt.title')}>
      {status === 'loading' && <Skeleton shape="inline" />}
      {receipt && (
        <InfoRow
          icon="receipt"
          tone="success"
          label={t('receipt.uploadedAt', { at: receipt.uploadedAt })}
          description={describeFile(t, receipt)}
        />
      )}
      {hasPreview && (
        <RemoteImage file={file} label={t('receipt.title')} offlineKey={receiptPath} />
      )}
      <Detail label={t('receipt.filingNumber')} value={task.filingNumber} />
      <Detail
        label={t('receipt.copyReadyLabel')}
        value={task.copyReadyDate && t('receipt.copyReadyDate', { date: task.copyReadyDate })}
      />
      <ErrorBanner message={opener.errorText} />
      <Button
        title={opener.canShare ? t('receipt.open') : t('receipt.download')}
        icon={opener.canShare ? 'open-outline' : 'download-outline'}
        variant="secondary"
        compact
        loading={opener.isPending}
        disabledReason={opener.disabledReason}
        onPress={() => opener.open(file)}
      />
      {opener.canShare && !opener.disabledReason && (
        <Button
          title={t('receipt.share')}
          icon="share-social-outline"
          variant="ghost"
          compact
          onPress={() => opener.share(file)}
        />
      )}
    </Card>
  );
}
