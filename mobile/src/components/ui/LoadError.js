import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../hooks/text/useErrorText';
import Banner from './Banner';
import EmptyState from './EmptyState';

/** With `hasData`, the last good data stays on screen and the error is a banner above it. */
export default function LoadError({ error, onRetry, hasData = false }) {
  const { t } = useTranslation('ui');
  const getErrorText = useErrorText();
  const message = error ? getErrorText(error) : null;
  const action = { title: t('retry'), icon: 'refresh', onPress: onRetry };
  if (hasData)
    return <Banner tone="warning" title={t('refreshFailed')} message={message} action={action} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      message={message}
      action={action}
    />
  );
}
