import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../hooks/text/useErrorText';
import Banner from './Banner';
import EmptyState from './EmptyState';

/**
 * With `hasData`, the last good data stays on screen and the error is a banner above it. `compact`
 * is for one part of a screen. Offline there is no retry, because reads resume on reconnection.
 */
export default function LoadError({ error, onRetry, hasData = false, compact = false }) {
  const { t } = useTranslation('ui');
  const getErrorText = useErrorText();
  const message = getErrorText(error);
  const action = { title: t('retry'), icon: 'refresh', onPress: onRetry };
  const Container = compact ? Banner : EmptyState;

  if (hasData) {
    return <Banner tone="warning" title={t('refreshFailed')} message={message} action={action} />;
  }
  if (error?.code === 'offline') {
    return (
      <Container
        icon="cloud-offline-outline"
        tone="warning"
        title={t('noSavedCopy.title')}
        message={t('noSavedCopy.message')}
      />
    );
  }
  return (
    <Container
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      message={message}
      action={action}
    />
  );
}
