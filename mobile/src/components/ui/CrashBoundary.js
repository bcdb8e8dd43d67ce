import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import Button from './Button';
import EmptyState from './EmptyState';

/** The fallback reads no app state, because that state may be what threw. */
export default function CrashBoundary({ onGoBack, children }) {
  const { t } = useTranslation('ui');

  function renderFallback({ resetErrorBoundary }) {
    return (
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct-outline"
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ title: t('retry'), icon: 'refresh', onPress: resetErrorBoundary }}
        >
          {onGoBack && <Button title={t('crash.goBack')} variant="ghost" onPress={onGoBack} />}
        </EmptyState>
      </ScrollView>
    );
  }

  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.sheetWidth,
    padding: spacing.xl,
  },
});
