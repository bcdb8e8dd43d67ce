import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Stack from '../ui/Stack';
import AmountRow from './AmountRow';

export default function ItemisedFeesCard({ title, quote }) {
  const { t } = useTranslation('payment');
  const taxedLines = quote.lines.filter(({ code }) => code !== 'court');
  const courtLine = quote.lines.find(({ code }) => code === 'court');
  return (
    <Card title={title}>
      <Stack gap="sm" role="list" aria-label={title}>
        {taxedLines.map(({ code, amountPaise }) => (
          <AmountRow key={code} label={t(`terms:feeLine.${code}`)} amountPaise={amountPaise} />
        ))}
        <AmountRow
          label={t('fees.gst', { percent: Math.round(quote.gstRate * 100) })}
          amountPaise={quote.gstPaise}
        />
        {courtLine && (
          <AmountRow label={t('fees.courtWithoutGst')} amountPaise={courtLine.amountPaise} />
        )}
        <Divider />
        <AmountRow label={t('fees.total')} amountPaise={quote.totalPaise} isTotal />
      </Stack>
    </Card>
  );
}
