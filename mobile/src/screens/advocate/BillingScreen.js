import { toIstMonth } from '@dasti/domain/istDates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildBillingMonthQuery } from '../../api/queries/advocate';
import BillingRecordCard from '../../components/billing/BillingRecordCard';
import MonthTotals from '../../components/billing/MonthTotals';
import DataList from '../../components/ui/DataList';
import MonthSwitcher from '../../components/ui/MonthSwitcher';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { joinListAndTotals } from '../../hooks/server/joinListAndTotals';
import { useDeadlineNow } from '../../hooks/time/useDeadlineNow';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useLiveTotals } from '../../hooks/server/useLiveTotals';
import { useSession } from '../../hooks/account/useSession';

const COLLECTION_NAMES = ['payments', 'refunds', 'taxDocuments'];

export default function BillingScreen() {
  const { t } = useTranslation('billing');
  const { user } = useSession();
  const currentMonth = toIstMonth(useDeadlineNow());
  const [chosenMonth, setChosenMonth] = useState(null);
  const [collectionName, setCollectionName] = useState('payments');
  const month = chosenMonth ?? currentMonth;
  const records = useLiveList(buildBillingMonthQuery(user.id, collectionName, month), {
    persist: true,
  });
  const monthTotals = useLiveTotals('paperwork.getAdvocateMonth', { month }, [records]);
  const { list, totals } = joinListAndTotals(records, monthTotals);

  const header = (
    <>
      <MonthSwitcher month={month} maxMonth={currentMonth} onChange={setChosenMonth} />
      <MonthTotals month={month} totalsQuery={totals} />
      <SegmentedTabs
        label={t('title')}
        options={COLLECTION_NAMES.map((value) => ({ value, label: t(`list.${value}.label`) }))}
        value={collectionName}
        onChange={setCollectionName}
      />
    </>
  );

  return (
    <Screen scroll={false} cachedAt={list.cachedAt}>
      <DataList
        list={list}
        header={header}
        renderItem={({ item }) => (
          <BillingRecordCard collectionName={collectionName} record={item} />
        )}
        empty={{
          icon: 'receipt-outline',
          title: t(`list.${collectionName}.emptyTitle`),
          message: t(`list.${collectionName}.emptyMessage`),
        }}
      />
    </Screen>
  );
}
