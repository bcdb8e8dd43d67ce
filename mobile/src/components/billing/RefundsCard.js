import { buildTaskRefundsQuery } from '../../api/queries/advocate';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useSession } from '../../hooks/account/useSession';
import Card from '../ui/Card';
import RefundDetails from './RefundDetails';

export default function RefundsCard({ taskId }) {
  const { user } = useSession();
  const { items: refunds } = useLiveList(buildTaskRefundsQuery(user.id, taskId), { persist: true });
  if (refunds.length === 0) return null;

  return (
    <Card aria-live="polite">
      {refunds.map((refund) => (
        <RefundDetails key={refund.id} refund={refund} />
      ))}
    </Card>
  );
}
