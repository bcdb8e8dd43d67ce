import { useTranslation } from 'react-i18next';

import PortraitAvatar from '../files/PortraitAvatar';
import MessagesButton from '../task/MessagesButton';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import InfoRow from '../ui/InfoRow';

export default function RunnerCard({ task }) {
  const { t } = useTranslation('advocate');
  if (!task.runnerId) return null;

  const portraitFile = task.runnerHasPortrait ? { kind: 'portrait', taskId: task.id } : null;
  return (
    <Card title={t('runner.title')}>
      <InfoRow
        leading={<PortraitAvatar name={task.runnerFirstName} file={portraitFile} size={40} />}
        label={task.runnerFirstName}
        description={t('runner.verified')}
        emphasized
      />
      <Divider />
      <MessagesButton task={task} />
    </Card>
  );
}
