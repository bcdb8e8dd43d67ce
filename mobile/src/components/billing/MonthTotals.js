import { formatRupees } from '@dasti/domain/money';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCommandQuery } from '../../hooks/server/useCommandQuery';
import Card from '../ui/Card';
import DataState from '../ui/DataState';
import HeroCard from '../ui/HeroCard';
import DownloadRow from './DownloadRow';

export default function MonthTotals({ month }) {
  const { t } = useTranslation('billing');
  const totalsQuery = useCommandQuery('paperwork.getAdvocateMonth', { month }, { persist: true });
  // The tab stays mounted while tasks are paid for and cancelled on other screens.
  useFocusEffect(totalsQuery.retry);

  return (
    <DataState query={totalsQuery} skeletonShape="hero" compact>
      {({ paidPaise, refundedPaise, netPaise }) => (
        <>
          <HeroCard
            label={t('totals.net')}
            title={formatRupees(netPaise)}
            titleVariant="display"
            subtitle={t('totals.breakdown', { paidPaise, refundedPaise })}
            icon="wallet-outline"
          />
          {paidPaise + refundedPaise > 0 && (
            <Card>
              <DownloadRow
                commandName="paperwork.getStatementLink"
                input={{ month }}
                icon="grid-outline"
                tone="success"
                label={t('statement.title')}
                description={t('statement.description')}
              />
            </Card>
          )}
        </>
      )}
    </DataState>
  );
}
