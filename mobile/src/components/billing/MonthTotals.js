import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import DataState from '../ui/DataState';
import HeroCard from '../ui/HeroCard';
import DownloadRow from './DownloadRow';

export default function MonthTotals({ month, totalsQuery }) {
  const { t } = useTranslation('billing');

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
