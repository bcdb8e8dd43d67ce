import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskDisputes } from '../../hooks/task/useTaskDisputes';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import DisputeItem from './DisputeItem';

export default function DisputesCard({ task, renderDisputeActions }) {
  const { t } = useTranslation('task');
  const disputes = useTaskDisputes(task);
  if (disputes.length === 0) return null;

  return (
    <Card title={t('disputes.title')}>
      {disputes.map((dispute, index) => (
        <Fragment key={dispute.id}>
          {index > 0 && <Divider />}
          <DisputeItem dispute={dispute}>{renderDisputeActions?.(dispute)}</DisputeItem>
        </Fragment>
      ))}
    </Card>
  );
}
