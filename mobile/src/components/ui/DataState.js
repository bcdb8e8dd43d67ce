import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import LoadError from './LoadError';
import LoadingState from './LoadingState';

/**
 * Renders `children(data)` for a useLiveDocument or useCommandQuery result, or its loading, error
 * or missing state. `missing` holds the props of an EmptyState. `compact` is LoadError's.
 */
export default function DataState({
  query,
  missing,
  skeletonShape,
  skeletonCount,
  compact,
  children,
}) {
  const { t } = useTranslation('ui');
  const { data, status, error, retry, isErrorHidden } = query;

  if (status === 'error' && isErrorHidden) return data && children(data);
  if (data) {
    return (
      <>
        {status === 'error' && <LoadError error={error} onRetry={retry} hasData />}
        {children(data)}
      </>
    );
  }
  if (status === 'loading') {
    return <LoadingState shape={skeletonShape} count={skeletonCount} compact={compact} />;
  }
  if (status === 'error') return <LoadError error={error} onRetry={retry} compact={compact} />;
  return (
    <EmptyState
      icon="search-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      {...missing}
    />
  );
}
