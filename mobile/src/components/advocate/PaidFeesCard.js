import { useTranslation } from 'react-i18next';

import { useFeeQuote } from '../../hooks/advocate/useFeeQuote';
import ItemisedFeesCard from '../payment/ItemisedFeesCard';
import Card from '../ui/Card';
import DataState from '../ui/DataState';

export default function PaidFeesCard({ taskId }) {
  const { t } = useTranslation('advocate');
  const quoteQuery = useFeeQuote(taskId);
  if (quoteQuery.data) return <ItemisedFeesCard title={t('task.paid')} quote={quoteQuery.data} />;

  return (
    <Card title={t('task.paid')}>
      <DataState query={quoteQuery} skeletonShape="inline" compact />
    </Card>
  );
}
