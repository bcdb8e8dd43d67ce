import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import Icon from '../ui/Icon';
import InfoRow from '../ui/InfoRow';

/** `notice` is the runner's `task_cancelled` notice. */
export default function CancelledTaskCard({ notice, onPress }) {
  const { t } = useTranslation('runner');
  return (
    <Card onPress={onPress}>
      <InfoRow
        icon="close-circle-outline"
        tone="danger"
        label={notice.params.reference}
        description={t('myTasks.cancelledAt', { at: notice.createdAt })}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        emphasized
      />
    </Card>
  );
}
