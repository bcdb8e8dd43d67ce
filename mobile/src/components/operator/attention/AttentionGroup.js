import { useTranslation } from 'react-i18next';

import ListCard from '../ListCard';
import ClaimItem from './ClaimItem';
import DeletionItem from './DeletionItem';
import DisputeSummary from './DisputeSummary';
import GatewayItem from './GatewayItem';
import TaskItem from './TaskItem';
import VerificationItem from './VerificationItem';

const ITEM_COMPONENTS = {
  disputes: DisputeSummary,
  payments: GatewayItem,
  refunds: GatewayItem,
  claims: ClaimItem,
  verifications: VerificationItem,
  deletions: DeletionItem,
};

export default function AttentionGroup({ kind, list }) {
  const { t } = useTranslation('operator');
  const Item = ITEM_COMPONENTS[kind] ?? TaskItem;
  return (
    <ListCard
      title={t(`attention.group.${kind}`)}
      list={list}
      renderItem={(item) => <Item kind={kind} item={item} />}
    />
  );
}
