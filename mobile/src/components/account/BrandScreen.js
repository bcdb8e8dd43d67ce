import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BrandMark from '../ui/BrandMark';
import Screen from '../ui/Screen';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import { useIsKeyboardVisible } from '../../hooks/layout/useIsKeyboardVisible';

/** A narrow column on the navy gradient, under the emblem, which gives way to the keyboard. */
export default function BrandScreen({ children }) {
  const { t } = useTranslation('signIn');
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Screen background="navy" centered>
      <Stack gap="lg" style={styles.column}>
        {!isKeyboardVisible && (
          <Stack gap="sm" align="center">
            <BrandMark size={68} />
            <Stack gap="none" align="center">
              <Text variant="display" color="onDark" role="heading" aria-level={1}>
                {t('appName')}
              </Text>
              <Text color="onDarkMuted" align="center">
                {t('tagline')}
              </Text>
            </Stack>
          </Stack>
        )}
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
