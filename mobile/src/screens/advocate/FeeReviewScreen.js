import { useTranslation } from 'react-i18next';

import FeeReview from '../../components/payment/FeeReview';
import DataState from '../../components/ui/DataState';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import DraftGuard from '../../components/wizard/DraftGuard';
import { useBaseFees } from '../../hooks/advocate/useBaseFees';
import { useFrozenBaseFee } from '../../hooks/advocate/useFrozenBaseFee';
import { usePaymentSheet } from '../../hooks/advocate/usePaymentSheet';

export default function FeeReviewScreen({ navigation }) {
  return (
    <DraftGuard needsTask skeletonShape="detail">
      {({ task }) => <PricedDraft task={task} navigation={navigation} />}
    </DraftGuard>
  );
}

function PricedDraft({ task, navigation }) {
  const { t } = useTranslation('payment');
  const PaymentSheet = usePaymentSheet();
  const feesQuery = useBaseFees();
  const baseFeePaise = useFrozenBaseFee(task) ?? feesQuery.data?.[task.service];
  if (baseFeePaise !== undefined) {
    return <FeeReview task={task} baseFeePaise={baseFeePaise} PaymentSheet={PaymentSheet} />;
  }

  const inactiveServiceState = (
    <EmptyState
      icon="pricetag-outline"
      title={t(`terms:service.${task.service}`)}
      message={t('errors:service_inactive')}
      action={{
        title: t('changeService'),
        onPress: () => navigation.popTo('DraftService', { taskId: task.id }),
      }}
    />
  );
  return (
    <Screen>
      <DataState query={feesQuery} skeletonShape="detail">
        {() => inactiveServiceState}
      </DataState>
    </Screen>
  );
}
