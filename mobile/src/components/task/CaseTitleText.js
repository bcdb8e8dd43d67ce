import { useTask } from '../../hooks/task/useTask';
import Text from '../ui/Text';

/**
 * Names the case on a row whose record has only a `taskId`. Money records and notices hold no case
 * text, so it is read from the task. Renders nothing if the task is deleted or unreadable.
 */
export default function CaseTitleText({ taskId }) {
  const { data: task } = useTask(taskId);
  if (!task) return null;

  return (
    <Text variant="captionStrong" color="action" numberOfLines={1}>
      {task.caseTitle}
    </Text>
  );
}
