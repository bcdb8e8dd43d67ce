import { useTranslation } from 'react-i18next';

import { buildAuditLogQuery } from '../../api/queries/operator';
import AuditEntry from '../../components/operator/audit/AuditEntry';
import Card from '../../components/ui/Card';
import DataList from '../../components/ui/DataList';
import Screen from '../../components/ui/Screen';
import { useLiveList } from '../../hooks/server/useLiveList';

function renderEntry({ item }) {
  return (
    <Card>
      <AuditEntry entry={item} showsSubject />
    </Card>
  );
}

export default function AuditLogScreen() {
  const { t } = useTranslation('operator');
  const entries = useLiveList(buildAuditLogQuery());
  return (
    <Screen scroll={false} cachedAt={entries.cachedAt}>
      <DataList
        list={entries}
        renderItem={renderEntry}
        empty={{
          icon: 'reader-outline',
          title: t('audit.emptyTitle'),
          message: t('audit.emptyMessage'),
        }}
      />
    </Screen>
  );
}
