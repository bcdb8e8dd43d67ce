import { toIstMonth } from '@dasti/domain/istDates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AwaitingLineCard from '../../components/earnings/AwaitingLineCard';
import EarningLineCard from '../../components/earnings/EarningLineCard';
import EarningsChartCard from '../../components/earnings/EarningsChartCard';
import EarningsHero from '../../components/earnings/EarningsHero';
import PayoutAccountCard from '../../components/earnings/PayoutAccountCard';
import RunnerPayoutCard from '../../components/earnings/RunnerPayoutCard';
import StatementCard from '../../components/earnings/StatementCard';
import ListHeading from '../../components/runner/ListHeading';
import DataList from '../../components/ui/DataList';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { joinListAndTotals } from '../../hooks/server/joinListAndTotals';
import { useDeadlineNow } from '../../hooks/time/useDeadlineNow';
import { useEarnings } from '../../hooks/runner/useEarnings';
import { useSession } from '../../hooks/account/useSession';

const TABS = ['lines', 'payouts'];

function toRows(type, records) {
  return records.map((record) => ({ id: `${type}/${record.id}`, type, record }));
}

export default function EarningsScreen({ navigation, route }) {
  const { t } = useTranslation('earnings');
  const currentMonth = toIstMonth(useDeadlineNow());
  const [chosenMonth, setChosenMonth] = useState(null);
  const { runnerProfile } = useSession();
  const tab = route.params?.tab === 'payouts' ? 'payouts' : 'lines';
  const setTab = (nextTab) => navigation.setParams({ tab: nextTab });
  const month = chosenMonth ?? currentMonth;
  const { summary, chart, awaitingTasks, earnings, adjustments, payouts } = useEarnings({
    month,
    currentMonth,
  });

  const { status, error } = adjustments.error ? adjustments : earnings;
  const tabList = tab === 'lines' ? { ...earnings, status, error } : payouts;
  const { list, totals } = joinListAndTotals(tabList, summary);
  const rows =
    tab === 'lines'
      ? [
          ...toRows('awaiting', month === currentMonth ? awaitingTasks : []),
          ...toRows('adjustment', adjustments.items),
          ...toRows('earning', earnings.items),
        ]
      : toRows('payout', payouts.items);

  function renderRow({ item: { type, record } }) {
    const openTask = (taskId) => navigation.navigate('TaskDetail', { taskId });
    if (type === 'payout') return <RunnerPayoutCard payout={record} />;
    if (type === 'awaiting')
      return <AwaitingLineCard task={record} onPress={() => openTask(record.id)} />;
    return <EarningLineCard line={record} onPress={() => openTask(record.taskId)} />;
  }

  const monthProps = { month, currentMonth, onChangeMonth: setChosenMonth };
  const tabOptions = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));
  const header = (
    <>
      <SegmentedTabs label={t('title')} options={tabOptions} value={tab} onChange={setTab} />
      {(tab === 'payouts' || !runnerProfile?.upiId) && (
        <PayoutAccountCard
          summary={tab === 'payouts' ? summary.data : null}
          onEdit={() => setTab('payouts')}
        />
      )}
      {tab === 'lines' ? (
        <>
          <EarningsHero query={totals} />
          <EarningsChartCard query={chart} {...monthProps} />
        </>
      ) : (
        <>
          <StatementCard {...monthProps} />
          {rows.length > 0 && <ListHeading title={t('payouts.heading')} />}
        </>
      )}
    </>
  );
  return (
    <Screen scroll={false} cachedAt={list.cachedAt}>
      <DataList
        list={list}
        items={rows}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        header={header}
        empty={{
          icon: 'wallet-outline',
          title: t(`empty.${tab}.title`),
          message: t(`empty.${tab}.message`),
        }}
      />
    </Screen>
  );
}
