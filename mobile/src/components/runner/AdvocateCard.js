import { useTranslation } from 'react-i18next';

import { useStoredSheet } from '../../hooks/forms/useStoredSheet';
import MessagesButton from '../task/MessagesButton';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import InfoRow from '../ui/InfoRow';
import BlockerSheet from './BlockerSheet';

/** Who the task is for, and the two ways to reach them. */
export default function AdvocateCard({ task, canReportBlocker }) {
  const { t } = useTranslation('runner');
  const blockerSheet = useStoredSheet(`isReportingBlocker/${task.id}`);

  return (
    <Card>
      <InfoRow
        leading={<Avatar name={task.advocateName} size={40} />}
        label={task.advocateName}
        description={t('advocate')}
        emphasized
      />
      <Divider />
      <MessagesButton task={task} />
      {canReportBlocker && (
        <InfoRow
          icon="hand-left-outline"
          tone="danger"
          label={t('blocker.title')}
          description={t('blocker.description')}
          onPress={blockerSheet.open}
        />
      )}
      <BlockerSheet
        task={task}
        visible={blockerSheet.isOpen && canReportBlocker}
        onClose={blockerSheet.close}
      />
    </Card>
  );
}
