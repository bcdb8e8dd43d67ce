import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftList } from '../../hooks/advocate/useDraftList';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Text from '../ui/Text';
import DiscardDraftSheet from './DiscardDraftSheet';
import DraftRow from './DraftRow';

const COLLAPSED_ROW_COUNT = 2;

export default function DraftsCard() {
  const { t } = useTranslation('advocate');
  const { drafts, hasMore, loadMore } = useDraftList();
  const [isExpanded, setIsExpanded] = useState(false);
  const [discardedDraftId, setDiscardedDraftId] = useState(null);
  if (drafts.length === 0) return null;

  const visibleDrafts = drafts.filter(
    ({ task }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || task?.pendingPayment,
  );
  const draftToDiscard = drafts.find(({ id }) => id === discardedDraftId);

  const hint = (
    <Text variant="caption" color="warning">
      {t('drafts.notPosted')}
    </Text>
  );

  return (
    <Card title={t('drafts.title')} action={hint}>
      {visibleDrafts.map((draft, index) => (
        <Fragment key={draft.id}>
          {index > 0 && <Divider />}
          <DraftRow draft={draft} onDiscard={() => setDiscardedDraftId(draft.id)} />
        </Fragment>
      ))}
      {(hasMore || visibleDrafts.length < drafts.length) && (
        <Button
          title={t('drafts.showMore')}
          icon="chevron-down"
          variant="ghost"
          compact
          onPress={isExpanded ? loadMore : () => setIsExpanded(true)}
        />
      )}
      {draftToDiscard && (
        <DiscardDraftSheet draft={draftToDiscard} onClose={() => setDiscardedDraftId(null)} />
      )}
    </Card>
  );
}
