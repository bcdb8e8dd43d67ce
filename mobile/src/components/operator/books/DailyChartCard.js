import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import BarChart from '../../ui/BarChart';
import Card from '../../ui/Card';
import Text from '../../ui/Text';

export default function DailyChartCard({ days }) {
  const { t } = useTranslation('operator');
  const peakDay = days.reduce((peak, day) => (day.takenPaise > peak.takenPaise ? day : peak));
  const hasPayments = peakDay.takenPaise > 0;
  const bars = days.map(({ date, takenPaise }, index) => ({
    key: date,
    label: String(index + 1),
    value: takenPaise,
    valueText: formatRupees(takenPaise),
  }));
  return (
    <Card title={t('books.chart')}>
      <BarChart
        label={t('books.chart')}
        bars={bars}
        selectedKey={hasPayments ? peakDay.date : null}
      />
      <Text variant="caption" color="textSecondary">
        {hasPayments
          ? t('books.peakDay', { date: peakDay.date, amountPaise: peakDay.takenPaise })
          : t('books.noPayments')}
      </Text>
    </Card>
  );
}
