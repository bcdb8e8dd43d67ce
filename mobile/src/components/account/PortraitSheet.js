import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/server/useCommand';
import { discardUploadGroup } from '../../store/uploadStore';
import FileField from '../files/FileField';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';

const STORAGE_KEY = 'portrait';

export default function PortraitSheet({ hasPortrait, onClose }) {
  const { t } = useTranslation('account');
  const [pickedUploadId, setPickedUploadId] = useState(null);
  const [isUploading, setIsUploading] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const updatePortrait = useCommand('account.updatePortrait');
  const missingPhotoText = t(isUploading ? 'verification.uploading' : 'verification.photoRequired');

  async function savePortrait(uploadId) {
    if (!(await updatePortrait.run({ uploadId }))) return;
    onClose();
    await discardUploadGroup(STORAGE_KEY);
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        visible
        destructive
        title={t('portrait.removeQuestion')}
        message={t('portrait.absent')}
        confirmTitle={t('portrait.remove')}
        command={updatePortrait}
        onConfirm={() => savePortrait(null)}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      visible
      title={t('labels.portrait')}
      message={t('hints.portrait')}
      confirmTitle={t('save')}
      command={updatePortrait}
      disabledReason={pickedUploadId ? null : missingPhotoText}
      onConfirm={() => savePortrait(pickedUploadId)}
      onClose={onClose}
    >
      <FileField
        imagesOnly
        label={t('portrait.new')}
        storageKey={STORAGE_KEY}
        onChange={setPickedUploadId}
        onBusyChange={setIsUploading}
      />
      {hasPortrait && (
        <Button
          title={t('portrait.remove')}
          variant="dangerSoft"
          compact
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </ConfirmSheet>
  );
}
