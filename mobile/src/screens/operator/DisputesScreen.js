import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OPEN_DISPUTES_QUERY, RESOLVED_DISPUTES_QUERY } from '../../api/queries/operator';
import DisputeSummary from '../../components/operator/attention/DisputeSummary';
import Card from '../../components/ui/Card';
import Chip from '../../components/ui/Chip';
import DataList from '../../components/ui/DataList';
import Detail from '../../components/ui/Detail';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import Text from '../../components/ui/Text';
import { useFormatters } from '../../hooks/text/useFormatters';
import { useLiveList } from '../../hooks/server/useLiveList';

const QUERIES = { open: OPEN_DISPUTES_QUERY, resolved: RESOLVED_DISPUTES_QUERY };

export default function DisputesScreen() {
  const { t } = useTranslation('operator');
  const { formatInstant } = useFormatters();
  const [state, setState] = useState('open');
  const disputes = useLiveList(QUERIES[state], { persist: true });
  const tabs = Object.keys(QUERIES).map((value) => ({ value, label: t(`disputes.tab.${value}`) }));

  function renderDispute({ item }) {
    return (
      <Card>
        <DisputeSummary item={item} />
        {item.state === 'resolved' && (
          <Row gap="sm" justify="space-between" wrap>
            <Chip
              tone="success"
              icon="checkmark-circle"
              label={t(`disputes.outcome.${item.outcome}`)}
            />
            <Text variant="caption" color="textSecondary">
              {formatInstant(item.resolvedAt)}
            </Text>
          </Row>
        )}
        <Detail label={t('reason.label')} value={item.resolution} />
      </Card>
    );
  }

  return (
    <Screen scroll={false} cachedAt={disputes.cachedAt}>
      <SegmentedTabs
        label={t('sections.disputes')}
        options={tabs}
        value={state}
        onChange={setState}
      />
      <DataList
        key={state}
        list={disputes}
        renderItem={renderDispute}
        empty={{
          icon: 'flag-outline',
          title: t(`disputes.emptyTitle.${state}`),
          message: t('disputes.emptyMessage'),
        }}
      />
    </Screen>
  );
}
