import { checkCourtFeeClaim } from '@dasti/domain/settlement';
import { useTranslation } from 'react-i18next';

import { buildCourtFeeClaimQuery } from '../../api/queries/earnings';
import { useStoredSheet } from '../../hooks/forms/useStoredSheet';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import FileButton from '../files/FileButton';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import CourtFeeClaimSheet from './CourtFeeClaimSheet';

const CLAIM_TONES = { open: 'info', settled: 'success', rejected: 'warning' };

export default function CourtFeeClaimCard({ task }) {
  const { t } = useTranslation('runner');
  const claimSheet = useStoredSheet(`isClaimingCourtFee/${task.id}`);
  const isClaimable =
    useTaskActions(task).isAllowed('claimCourtFee') && checkCourtFeeClaim(task) === null;
  const claims = useLiveList(isClaimable ? buildCourtFeeClaimQuery(task.runnerId, task.id) : null, {
    persist: true,
  });
  if (!isClaimable || claims.status === 'loading') return null;

  const [claim] = claims.items;
  const canClaim = !claim || claim.state === 'rejected';
  return (
    <Card title={t('terms:feeLine.court')}>
      {claim ? (
        <>
          <Banner
            tone={CLAIM_TONES[claim.state]}
            title={t(`claim.state.${claim.state}`, {
              amountPaise: claim.approvedPaise ?? claim.amountPaise,
            })}
            message={claim.reason}
          />
          <FileButton input={{ kind: 'proof', taskId: task.id }} title={t('claim.openProof')} />
        </>
      ) : (
        <Text color="textSecondary">
          {t(task.status === 'cancelled' ? 'claim.cancelledHint' : 'claim.filedHint')}
        </Text>
      )}
      {canClaim && (
        <Button
          title={t('claim.action')}
          variant="secondary"
          icon="cash-outline"
          compact
          onPress={claimSheet.open}
        />
      )}
      <CourtFeeClaimSheet
        task={task}
        isClaimed={!canClaim}
        visible={claimSheet.isOpen && canClaim}
        onClose={claimSheet.close}
      />
    </Card>
  );
}
