import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import BrandScreen from '../../components/account/BrandScreen';
import LoadError from '../../components/ui/LoadError';
import { colors } from '../../constants/theme';

/** Shown while the signed-in app or the account loads. `children` appear under an `error`. */
export default function StartupScreen({ error, onRetry, children }) {
  const { t } = useTranslation('ui');

  if (error) {
    return (
      <BrandScreen>
        <LoadError error={error} onRetry={onRetry} />
        {children}
      </BrandScreen>
    );
  }
  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.onDark} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.navy },
});
