import { quoteFees } from '@dasti/domain/fees';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocuments } from '../../hooks/files/useDocuments';
import { useErrorText } from '../../hooks/text/useErrorText';
import { useFilingDateCheck } from '../../hooks/advocate/useFilingDateCheck';
import { usePayment } from '../../hooks/advocate/usePayment';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import { getServiceIcon } from '../task/serviceIcons';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import HeroCard from '../ui/HeroCard';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import ClosureWarning from '../wizard/ClosureWarning';
import DraftSummaryCard from './DraftSummaryCard';
import InclusiveFeesCard from './InclusiveFeesCard';
import ItemisedFeesCard from './ItemisedFeesCard';
import PaymentStatusBanner from './PaymentStatusBanner';

/** `PaymentSheet` is the gateway's component, or null when none is configured. */
export default function FeeReview({ task, baseFeePaise, PaymentSheet }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const scrollRef = useRef(null);
  const payment = usePayment(task.id);
  const dateCheck = useFilingDateCheck(task);
  const documentList = useDocuments(task.id);
  const refusalCode = useTaskActions(task).getRefusal('pay');

  const quote = quoteFees({ baseFeePaise, courtFeePaise: task.courtFeePaise });
  const { totalPaise } = quote;
  const [firstTotalPaise] = useState(totalPaise);

  function getDisabledReason() {
    if (payment.isPaying) return null;
    if (!PaymentSheet) return getErrorText('payments_unavailable');
    if (documentList.isLive && documentList.items.length === 0)
      return getErrorText('documents_required');
    return payment.disabledReason ?? getErrorText(refusalCode) ?? dateCheck.disabledReason;
  }

  function handleSheetResult(sheetOutcome) {
    payment.handleSheetResult(sheetOutcome);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const footer = (
    <>
      {totalPaise !== firstTotalPaise && !payment.error && !refusalCode && (
        <Banner tone="warning" message={t('priceChanged', { firstTotalPaise, totalPaise })} />
      )}
      {!payment.disabledReason && <ErrorBanner message={getErrorText(payment.error)} />}
      <Button
        title={t('pay', { totalPaise })}
        icon="lock-closed"
        loading={payment.isPaying}
        disabledReason={getDisabledReason()}
        onPress={() => payment.startPayment(totalPaise)}
      />
    </>
  );

  return (
    <Screen footer={footer} scrollRef={scrollRef}>
      <PaymentStatusBanner task={task} payment={payment} />
      {dateCheck.closure && !refusalCode && (
        <ClosureWarning
          dateCheck={dateCheck}
          action={{
            title: t('changeDate'),
            onPress: () => navigation.popTo('DraftCase', { taskId: task.id }),
          }}
        />
      )}
      <HeroCard
        label={task.isCaseNumberPending ? null : task.caseNumber}
        title={t(`terms:service.${task.service}`)}
        subtitle={t('summary.courtAndDate', {
          court: t(`terms:court.${task.court}`),
          date: task.filingDate,
        })}
        icon={getServiceIcon(task.service)}
      >
        <Text variant="strong" color="onDark" numberOfLines={2}>
          {task.caseTitle}
        </Text>
      </HeroCard>
      <ItemisedFeesCard title={t('fees.itemised')} quote={quote} />
      <InclusiveFeesCard quote={quote} />
      <DraftSummaryCard task={task} documentList={documentList} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('refundPolicy')}
      </Text>
      {payment.sheetPayment && (
        <PaymentSheet payment={payment.sheetPayment} onResult={handleSheetResult} />
      )}
    </Screen>
  );
}
