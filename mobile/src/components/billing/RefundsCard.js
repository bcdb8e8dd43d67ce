import { queryTaskRefunds } from '../../api/advocate';
import { useLiveList } from '../../hooks/useLiveList';
import { useSession } from '../../hooks/useSession';
import Card from '../ui/Card';
import RefundDetails from './RefundDetails';

export default function RefundsCard({ taskId }) {
  const { user } = useSession();
  const { items: refunds } = useLiveList(queryTaskRefunds(user.id, taskId), { persist: true });
  if (refunds.length === 0) return null;

  return (
    <Card aria-live="polite">
      {refunds.map((refund) => (
        <RefundDetails key={refund.id} refund={refund} />
      ))}
    </Card>
  );
}
