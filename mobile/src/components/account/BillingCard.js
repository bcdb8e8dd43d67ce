import { getStateName } from '@dasti/domain/indianStates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import Detail from '../ui/Detail';
import InfoRow from '../ui/InfoRow';
import BillingSheet from './BillingSheet';

export default function BillingCard({ user }) {
  const { t, i18n } = useTranslation('account');
  const [isEditing, setIsEditing] = useState(false);
  const { billing } = user;

  return (
    <Card title={t('billing.title')}>
      {billing && (
        <>
          <Detail label={t('billing.name')} value={billing.name} />
          <Detail label={t('billing.address')} value={billing.address} />
          <Detail
            label={t('billing.state')}
            value={getStateName(billing.stateCode, i18n.language)}
          />
          <Detail label={t('billing.gstin')} value={billing.gstin} />
        </>
      )}
      <InfoRow
        icon="receipt-outline"
        label={t(billing ? 'billing.edit' : 'billing.add')}
        description={t('billing.description')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <BillingSheet user={user} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
