import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildTravelEventsQuery } from '../../api/queries/tasks';
import { useLiveList } from '../../hooks/server/useLiveList';
import Card from '../ui/Card';
import TimelineStep from './TimelineStep';
import { buildTimelineSteps } from './timelineSteps';

export default function TaskTimeline({ task }) {
  const { t } = useTranslation('task');
  const mayHaveTravelled = task.acceptedAt !== null && task.status !== 'accepted';
  const eventsQuery = mayHaveTravelled ? buildTravelEventsQuery(task.id) : null;
  const statusEvents = useLiveList(eventsQuery, { persist: true });
  const steps = buildTimelineSteps(task, statusEvents.items);
  return (
    <Card title={t('timeline')}>
      <View role="list" aria-label={t('timeline')}>
        {steps.map((step, index) => (
          <TimelineStep key={step.status} {...step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}
