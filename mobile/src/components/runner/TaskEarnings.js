import { getEarningPath, queryTaskAdjustments } from '../../api/earnings';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useLiveList } from '../../hooks/useLiveList';
import EarningLineCard from '../earnings/EarningLineCard';

/** The earning and the adjustments of a task that has ended. */
export default function TaskEarnings({ task }) {
  const earning = useLiveDocument(task.status === 'done' ? getEarningPath(task.id) : null, {
    persist: true,
  });
  const adjustments = useLiveList(queryTaskAdjustments(task.runnerId, task.id), { persist: true });
  const lines = earning.data ? [earning.data, ...adjustments.items] : adjustments.items;
  return lines.map((line) => <EarningLineCard key={line.id} line={line} />);
}
