import { rupees } from '@dasti/domain/fields/rupees';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommand } from '../../hooks/server/useCommand';
import { useFileForm } from '../../hooks/forms/useFileForm';
import FileField from '../files/FileField';
import ConfirmSheet from '../ui/ConfirmSheet';
import FormTextField from '../ui/FormTextField';

const claimSchema = z.object({ amountPaise: rupees });
const DEFAULT_VALUES = { amountPaise: '' };

export default function CourtFeeClaimSheet({ task, isClaimed, visible, onClose }) {
  const { t } = useTranslation('runner');
  const claimCourtFee = useCommand('earnings.claimCourtFee');
  const form = useFileForm(claimSchema, {
    storageKey: `proof/${task.id}`,
    defaultValues: DEFAULT_VALUES,
    isFileRequired: true,
  });

  const sendClaim = ({ amountPaise }, proofUploadId) =>
    claimCourtFee.run({ taskId: task.id, amountPaise, proofUploadId });

  const finishClaim = useEffectEvent(() => {
    form.discardInput();
    claimCourtFee.reset();
    onClose();
  });
  // Follows the claim and not the command's reply, which can be lost.
  useEffect(() => {
    if (isClaimed) finishClaim();
  }, [isClaimed]);

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('claim.action')}
      confirmTitle={t('claim.send')}
      command={claimCourtFee}
      disabledReason={form.isUploading ? t('waitForUpload') : null}
      onConfirm={() => form.submitValues(sendClaim)}
    >
      <FormTextField
        control={form.control}
        name="amountPaise"
        preset="rupees"
        label={t('claim.amount')}
        hint={t('claim.amountHint', { amountPaise: task.courtFeePaise })}
      />
      <FileField
        label={t('claim.proof')}
        error={form.hasFileError ? t('claim.proofMissing') : undefined}
        storageKey={form.storageKey}
      />
    </ConfirmSheet>
  );
}
