import { getGstInclusiveLines } from '@dasti/domain/fees';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import Stack from '../ui/Stack';
import AmountRow from './AmountRow';

export default function InclusiveFeesCard({ quote }) {
  const { t } = useTranslation('payment');
  return (
    <Card title={t('fees.inclusive')}>
      <Stack gap="sm" role="list" aria-label={t('fees.inclusive')}>
        {getGstInclusiveLines(quote).map(({ code, amountPaise }) => (
          <AmountRow
            key={code}
            label={code === 'court' ? t('fees.courtWithoutGst') : t(`terms:feeLine.${code}`)}
            amountPaise={amountPaise}
            alwaysShowPaise
          />
        ))}
      </Stack>
    </Card>
  );
}
