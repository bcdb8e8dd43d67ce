import { formatRupees } from '@dasti/domain/money';
import { ACTIVE_STATUSES } from '@dasti/domain/taskStatuses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildTaskRecordsQuery } from '../../../api/queries/operator';
import { useLiveList } from '../../../hooks/server/useLiveList';
import FileButton from '../../files/FileButton';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Card from '../../ui/Card';
import Chip from '../../ui/Chip';
import Detail from '../../ui/Detail';
import InfoRow from '../../ui/InfoRow';
import ReasonSheet from '../ReasonSheet';
import SettleCourtFeeSheet from './SettleCourtFeeSheet';

const STATE_TONES = { open: 'warning', settled: 'success', rejected: 'neutral' };

export default function CourtFeeClaimCard({ task }) {
  const { t } = useTranslation('operator');
  const [claim] = useLiveList(buildTaskRecordsQuery('courtFeeClaims', task.id)).items;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  if (!claim) return null;

  return (
    <Card
      title={t('claim.title')}
      action={<Chip tone={STATE_TONES[claim.state]} label={t(`claim.state.${claim.state}`)} />}
    >
      <InfoRow label={t('claim.claimed')} value={formatRupees(claim.amountPaise)} />
      <InfoRow label={t('claim.quoted')} value={formatRupees(claim.quotedPaise)} />
      {claim.state === 'settled' && (
        <InfoRow label={t('claim.approved')} value={formatRupees(claim.approvedPaise)} />
      )}
      <Detail label={t('reason.label')} value={claim.reason} />
      <FileButton input={{ kind: 'proof', taskId: task.id }} title={t('claim.openProof')} />
      {claim.state === 'open' && (
        <ButtonRow>
          <Button
            title={t('claim.reject')}
            variant="dangerSoft"
            compact
            onPress={() => setOpenSheet('reject')}
          />
          <Button
            title={t('claim.settle')}
            compact
            disabledReason={ACTIVE_STATUSES.includes(task.status) && t('claim.endTaskFirst')}
            onPress={() => setOpenSheet('settle')}
          />
        </ButtonRow>
      )}
      {openSheet === 'settle' && (
        <SettleCourtFeeSheet task={task} claim={claim} onClose={closeSheet} />
      )}
      {openSheet === 'reject' && (
        <ReasonSheet
          commandName="oversight.settleCourtFee"
          input={{ taskId: task.id, approvedPaise: null }}
          title={t('claim.reject')}
          message={t('claim.rejectMessage')}
          hint={t('claim.reasonHint')}
          confirmTitle={t('claim.reject')}
          destructive
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
