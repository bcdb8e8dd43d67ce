import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import LoadError from '../ui/LoadError';
import Skeleton from '../ui/Skeleton';
import Text from '../ui/Text';

/** A card of rows from a useLiveList result, for a screen that scrolls several short lists. */
export default function ListCard({ title, action, list, emptyText, renderItem }) {
  const { t } = useTranslation('ui');
  const isEmpty = list.items.length === 0;
  if (isEmpty && !emptyText) return null;
  if (isEmpty && list.status === 'loading') return <Skeleton count={1} />;
  if (isEmpty && list.status !== 'ready')
    return <LoadError error={list.error} onRetry={list.refresh} compact />;

  return (
    <Card title={title} action={action} role="group" aria-label={title}>
      {isEmpty && <Text color="textSecondary">{emptyText}</Text>}
      {list.items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {list.hasMore && (
        <Button title={t('showMore')} variant="ghost" compact onPress={list.loadMore} />
      )}
    </Card>
  );
}
