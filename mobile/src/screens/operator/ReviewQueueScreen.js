import { useTranslation } from 'react-i18next';

import { PENDING_VERIFICATIONS_QUERY } from '../../api/queries/operator';
import VerificationItem from '../../components/operator/attention/VerificationItem';
import Card from '../../components/ui/Card';
import DataList from '../../components/ui/DataList';
import Screen from '../../components/ui/Screen';
import { useLiveList } from '../../hooks/server/useLiveList';

function renderVerification({ item }) {
  return (
    <Card>
      <VerificationItem item={item} />
    </Card>
  );
}

export default function ReviewQueueScreen() {
  const { t } = useTranslation('operator');
  const verifications = useLiveList(PENDING_VERIFICATIONS_QUERY, { persist: true });
  return (
    <Screen scroll={false} cachedAt={verifications.cachedAt}>
      <DataList
        list={verifications}
        renderItem={renderVerification}
        empty={{
          icon: 'id-card-outline',
          title: t('review.emptyTitle'),
          message: t('review.emptyMessage'),
        }}
      />
    </Screen>
  );
}
