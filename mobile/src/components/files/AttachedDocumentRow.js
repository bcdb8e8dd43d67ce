import { isCurrentDocument } from '@dasti/domain/fileRules';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useOpenFile } from '../../hooks/files/useOpenFile';
import Chip from '../ui/Chip';
import ErrorBanner from '../ui/ErrorBanner';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import InfoRow from '../ui/InfoRow';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import { describeFile, getFileIcon } from './fileDescriptions';

/** With a `lockNotice` element the row is locked, and a tap shows the notice under it. */
function AttachedDocumentRow({ document, lockNotice, onRemove }) {
  const { t } = useTranslation('files');
  const { open, isPending, errorText, disabledReason } = useOpenFile('files.getFileLink');
  const [wasPressed, setWasPressed] = useState(false);
  const { id: documentId, taskId, name, mime } = document;
  const isCurrent = isCurrentDocument(document);

  function handlePress() {
    setWasPressed(true);
    if (!lockNotice && !disabledReason) open({ kind: 'document', taskId, documentId });
  }

  function renderTrailing() {
    if (isPending) return <ActivityIndicator aria-hidden color={colors.action} />;
    // An empty element suppresses the row's chevron, which leaves the width to the name.
    return lockNotice || onRemove ? <></> : <Icon name="download-outline" />;
  }

  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Stack fill>
          <InfoRow
            icon={lockNotice ? 'lock-closed' : getFileIcon(mime)}
            tone={isCurrent && !lockNotice ? 'brand' : 'neutral'}
            label={name}
            description={describeFile(t, document)}
            aria-busy={isPending}
            onPress={handlePress}
            trailing={renderTrailing()}
          />
        </Stack>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            tone="neutral"
            label={t('removeFile', { name })}
            onPress={() => onRemove(document)}
          />
        )}
      </Row>
      {!isCurrent && <Chip tone="warning" icon="close-circle" label={t('documents.replaced')} />}
      {isCurrent && Boolean(document.replacesDocumentId) && (
        <Chip tone="success" icon="checkmark-circle" label={t('documents.corrected')} />
      )}
      {wasPressed && (lockNotice ?? <ErrorBanner message={disabledReason ?? errorText} />)}
    </Stack>
  );
}

export default memo(AttachedDocumentRow);
