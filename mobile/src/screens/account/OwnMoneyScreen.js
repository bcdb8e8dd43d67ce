import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildOwnMoneyQuery } from '../../api/queries/account';
import MoneyRecordCard from '../../components/account/MoneyRecordCard';
import DataList from '../../components/ui/DataList';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useSession } from '../../hooks/account/useSession';

const COLLECTIONS = {
  advocate: ['payments', 'refunds'],
  runner: ['earnings', 'adjustments', 'payouts'],
};

/** The money records that a suspended advocate or runner can still read. */
export default function OwnMoneyScreen() {
  const { t } = useTranslation('account');
  const { user } = useSession();
  const collections = user.role === 'runner' ? COLLECTIONS.runner : COLLECTIONS.advocate;
  const [collection, setCollection] = useState(collections[0]);
  const list = useLiveList(buildOwnMoneyQuery(collection, user));

  const header = (
    <SegmentedTabs
      label={t('money.title')}
      options={collections.map((value) => ({ value, label: t(`money.collections.${value}`) }))}
      value={collection}
      onChange={setCollection}
    />
  );

  return (
    <Screen scroll={false}>
      <DataList
        list={list}
        header={header}
        renderItem={({ item }) => <MoneyRecordCard record={item} />}
        empty={{
          icon: 'wallet-outline',
          title: t('money.emptyTitle'),
          message: t('money.emptyMessage'),
        }}
      />
    </Screen>
  );
}
