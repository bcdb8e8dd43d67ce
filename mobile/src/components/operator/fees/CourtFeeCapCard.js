import { wholeRupees } from '@dasti/domain/fields/wholeRupees';
import { DEFAULT_COURT_FEE_CAP_PAISE } from '@dasti/domain/limits';
import { formatRupees } from '@dasti/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { FEE_CONFIG_PATH } from '../../../api/queries/paths';
import { useCommandForm } from '../../../hooks/forms/useCommandForm';
import { useLiveDocument } from '../../../hooks/server/useLiveDocument';
import Card from '../../ui/Card';
import FormTextField from '../../ui/FormTextField';
import InfoRow from '../../ui/InfoRow';
import LoadError from '../../ui/LoadError';
import Skeleton from '../../ui/Skeleton';
import { formatRupeesInput } from '../formatRupeesInput';
import FormSheet from '../../ui/FormSheet';

const schema = z.object({ courtFeeCapPaise: wholeRupees });

function CourtFeeCapSheet({ capPaise, onClose }) {
  const { t } = useTranslation('operator');
  const form = useCommandForm({
    commandName: 'fees.setCourtFeeCap',
    schema,
    defaultValues: { courtFeeCapPaise: formatRupeesInput(capPaise) },
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={t('fees.cap')} confirmTitle={t('save')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="courtFeeCapPaise"
        preset="wholeRupees"
        label={t('fees.capAmount')}
        hint={t('fees.capHint')}
      />
    </FormSheet>
  );
}

export default function CourtFeeCapCard() {
  const { t } = useTranslation('operator');
  const config = useLiveDocument(FEE_CONFIG_PATH, { persist: true });
  const [isEditing, setIsEditing] = useState(false);
  if (config.status === 'loading') return <Skeleton count={1} />;
  if (config.error && !config.data)
    return <LoadError error={config.error} onRetry={config.retry} compact />;

  const capPaise = config.data?.courtFeeCapPaise ?? DEFAULT_COURT_FEE_CAP_PAISE;
  return (
    <Card title={t('terms:feeLine.court')}>
      <InfoRow
        icon="cash-outline"
        label={t('fees.cap')}
        value={formatRupees(capPaise)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <CourtFeeCapSheet capPaise={capPaise} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
