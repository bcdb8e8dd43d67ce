import { useTranslation } from 'react-i18next';

import { buildAuditLogQuery } from '../../../api/queries/operator';
import { useLiveList } from '../../../hooks/server/useLiveList';
import ListCard from '../ListCard';
import AuditEntry from './AuditEntry';

const PAGE_SIZE = 10;

export default function AuditCard({ subject }) {
  const { t } = useTranslation('operator');
  const entries = useLiveList(buildAuditLogQuery(subject), { pageSize: PAGE_SIZE });
  return (
    <ListCard
      title={t('audit.cardTitle')}
      list={entries}
      renderItem={(entry) => <AuditEntry entry={entry} />}
    />
  );
}
