import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isTransientUploadError } from '../../api/uploadFile';
import { colors, sizes } from '../../constants/theme';
import { useErrorText } from '../../hooks/text/useErrorText';
import { useOfflineReason } from '../../hooks/server/useOfflineReason';
import { retryUpload } from '../../store/uploadQueue';
import { discardUpload } from '../../store/uploadStore';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import IconButton from '../ui/IconButton';
import InfoRow from '../ui/InfoRow';
import Stack from '../ui/Stack';
import { formatFileSize } from './fileDescriptions';
import ProgressBar from './ProgressBar';

const STATUS_APPEARANCES = {
  preparing: { icon: 'hourglass-outline', tone: 'neutral' },
  queued: { icon: 'time-outline', tone: 'neutral' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'brand' },
  checking: { icon: 'scan-outline', tone: 'brand' },
  uploaded: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  refused: { icon: 'close-circle', tone: 'danger' },
};

const CANCELLABLE_STATUSES = ['preparing', 'queued', 'uploading'];

function UploadRow({ upload }) {
  const { t } = useTranslation('files');
  const getErrorText = useErrorText();
  const offlineReason = useOfflineReason();
  const { id, name, percent, sizeBytes, error } = upload;
  const status = upload.status === 'queued' && offlineReason ? 'offline' : upload.status;
  const size = sizeBytes && formatFileSize(t, sizeBytes);

  // The server may already be attaching a file that is being checked, so it cannot be cancelled.
  const trailing =
    status === 'checking' ? (
      <ActivityIndicator aria-hidden color={colors.action} style={styles.spinner} />
    ) : (
      <IconButton
        icon="close"
        tone="neutral"
        label={t(CANCELLABLE_STATUSES.includes(status) ? 'cancelUpload' : 'removeFile', { name })}
        onPress={() => discardUpload(upload)}
      />
    );

  return (
    <Stack gap="sm">
      <InfoRow
        {...STATUS_APPEARANCES[status]}
        label={name}
        description={t(`status.${status}`, { percent, size })}
        trailing={trailing}
      />
      {status === 'uploading' && (
        <ProgressBar label={t('uploadProgress', { name })} percent={percent} />
      )}
      {error && !isTransientUploadError(error) && <ErrorBanner message={getErrorText(error)} />}
      {status === 'failed' && (
        <Button
          title={t('retryUpload')}
          icon="refresh"
          variant="dangerSoft"
          compact
          disabledReason={offlineReason}
          onPress={() => retryUpload(id)}
        />
      )}
    </Stack>
  );
}

export default memo(UploadRow);

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
