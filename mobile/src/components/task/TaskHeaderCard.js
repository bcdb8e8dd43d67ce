import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import HeroCard from '../ui/HeroCard';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { getServiceIcon } from './serviceIcons';
import TaskStatusChip from './TaskStatusChip';

/** Uses feed fields only, so it also serves a runner who may not read the case. */
export default function TaskHeaderCard({ task, caseLabel, children }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const dateText = `${formatWeekday(task.filingDate)}, ${formatDate(task.filingDate)}`;
  return (
    <HeroCard
      label={task.reference}
      title={t(`terms:service.${task.service}`)}
      subtitle={`${t(`terms:court.${task.court}`)} · ${dateText}`}
      icon={getServiceIcon(task.service)}
    >
      <Row gap="sm" wrap>
        <TaskStatusChip status={task.status} />
        {Boolean(caseLabel) && (
          <Text variant="strong" color="onDark" numberOfLines={2}>
            {caseLabel}
          </Text>
        )}
      </Row>
      {children}
    </HeroCard>
  );
}
