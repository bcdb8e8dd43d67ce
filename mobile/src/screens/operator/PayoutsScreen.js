import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OwedRunnerList from '../../components/operator/payouts/OwedRunnerList';
import PayoutList from '../../components/operator/payouts/PayoutList';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';

const TABS = ['owed', 'started', 'paid', 'released'];

export default function PayoutsScreen() {
  const { t } = useTranslation('operator');
  const [tab, setTab] = useState('owed');
  const options = TABS.map((value) => ({ value, label: t(`payouts.tab.${value}`) }));
  const empty = {
    icon: 'wallet-outline',
    title: t(`payouts.emptyTitle.${tab}`),
    message: t('payouts.emptyMessage'),
  };
  return (
    <Screen scroll={false}>
      <SegmentedTabs
        label={t('sections.payouts')}
        options={options}
        value={tab}
        onChange={setTab}
      />
      {tab === 'owed' ? (
        <OwedRunnerList empty={empty} onStarted={() => setTab('started')} />
      ) : (
        <PayoutList key={tab} state={tab} empty={empty} />
      )}
    </Screen>
  );
}
