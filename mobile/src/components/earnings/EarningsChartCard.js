import { addMonthsToMonth } from '@dasti/domain/istDates';
import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { useEarningsSummary } from '../../hooks/runner/useEarnings';
import { useFormatters } from '../../hooks/text/useFormatters';
import BarChart from '../ui/BarChart';
import Card from '../ui/Card';
import MonthSwitcher from '../ui/MonthSwitcher';
import Skeleton from '../ui/Skeleton';

const CHART_MONTH_COUNT = 6;
const CHART_HEIGHT = 120;

/** The chart moves a whole page of months at a time, so a tapped bar stays where it is. */
function getLastChartMonth(month, lastMonth) {
  const previousLastMonth = addMonthsToMonth(lastMonth, -CHART_MONTH_COUNT);
  return month > previousLastMonth ? lastMonth : getLastChartMonth(month, previousLastMonth);
}

export default function EarningsChartCard({ month, currentMonth, onChangeMonth }) {
  const { t } = useTranslation('earnings');
  const { formatShortMonth } = useFormatters();
  const summary = useEarningsSummary(getLastChartMonth(month, currentMonth));
  const bars = summary.data?.months.map((total) => ({
    key: total.month,
    label: formatShortMonth(total.month),
    value: total.earnedPaise,
    valueText: formatRupees(total.earnedPaise),
  }));
  return (
    <Card>
      <MonthSwitcher month={month} maxMonth={currentMonth} onChange={onChangeMonth} />
      {summary.status === 'loading' && <Skeleton shape="inline" height={CHART_HEIGHT} />}
      {bars?.some(({ value }) => value !== 0) && (
        <BarChart label={t('chart')} bars={bars} selectedKey={month} onSelect={onChangeMonth} />
      )}
    </Card>
  );
}
