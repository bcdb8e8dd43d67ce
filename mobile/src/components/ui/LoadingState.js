import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/server/useIsOnline';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** A skeleton while data can arrive, and an explanation while it cannot. */
export default function LoadingState({ count }) {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();
  if (isOnline) return <Skeleton count={count} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('noSavedCopy.title')}
      message={t('noSavedCopy.message')}
    />
  );
}
