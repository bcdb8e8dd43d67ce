import { formatRupees } from '@dasti/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/account/useSession';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import InfoRow from '../ui/InfoRow';
import UpiIdSheet from './UpiIdSheet';

/** Where payouts go and, when `summary` is given, what is owed over all months. */
export default function PayoutAccountCard({ summary, onEdit }) {
  const { t } = useTranslation('earnings');
  const { runnerProfile } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  if (!runnerProfile) return null;

  function startEditing() {
    setIsEditing(true);
    onEdit();
  }

  const { upiId } = runnerProfile;
  return (
    <Card>
      <InfoRow
        icon="at-outline"
        tone={upiId ? 'brand' : 'warning'}
        label={t(upiId ? 'upi.label' : 'upi.add')}
        description={upiId ?? t('upi.missing')}
        onPress={startEditing}
      />
      {summary && (
        <>
          <Divider />
          <InfoRow
            icon="time-outline"
            label={t('owed')}
            description={
              summary.heldPaise > 0
                ? t('owedHeld', { amountPaise: summary.heldPaise })
                : t('owedAllMonths')
            }
            value={formatRupees(summary.owedPaise)}
            emphasized
          />
        </>
      )}
      {isEditing && <UpiIdSheet currentUpiId={upiId} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
