import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import BarChart from '../ui/BarChart';
import Card from '../ui/Card';
import MonthSwitcher from '../ui/MonthSwitcher';
import Skeleton from '../ui/Skeleton';

const CHART_HEIGHT = 120;

/** `query` is the summary of the chart's last month. */
export default function EarningsChartCard({ query, month, currentMonth, onChangeMonth }) {
  const { t } = useTranslation('earnings');
  const { formatShortMonth } = useFormatters();
  const bars = query.data?.months.map((total) => ({
    key: total.month,
    label: formatShortMonth(total.month),
    value: total.earnedPaise,
    valueText: formatRupees(total.earnedPaise),
  }));
  return (
    <Card>
      <MonthSwitcher month={month} maxMonth={currentMonth} onChange={onChangeMonth} />
      {query.status === 'loading' && <Skeleton shape="inline" height={CHART_HEIGHT} />}
      {bars?.some(({ value }) => value !== 0) && (
        <BarChart label={t('chart')} bars={bars} selectedKey={month} onSelect={onChangeMonth} />
      )}
    </Card>
  );
}
