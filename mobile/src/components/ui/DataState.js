import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import LoadError from './LoadError';
import LoadingState from './LoadingState';

/**
 * Renders `children(data)` for a useLiveDocument or useCommandQuery result, or its loading, error
 * or missing state. `missing` holds the props of an EmptyState.
 */
export default function DataState({ query, missing, skeletonCount, children }) {
  const { t } = useTranslation('ui');
  const { data, status, error, retry } = query;

  if (data) {
    return (
      <>
        {status === 'error' && <LoadError error={error} onRetry={retry} hasData />}
        {children(data)}
      </>
    );
  }
  if (status === 'loading') return <LoadingState count={skeletonCount} />;
  if (status === 'error') return <LoadError error={error} onRetry={retry} />;
  return (
    <EmptyState
      icon="search-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      {...missing}
    />
  );
}
