import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { colors } from '../constants/theme';
import NavigationEffects from '../root/NavigationEffects';
import { createLinking } from './linking';

// Off by default in a browser, where inactive tabs would stay reachable with the Tab key.
if (Platform.OS === 'web') enableScreens();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.action,
    background: colors.page,
    border: colors.border,
  },
};

export default function NavigationRoot({ routes, children }) {
  const { t } = useTranslation('ui');
  const linking = useMemo(() => createLinking(routes), [routes]);
  const formatter = (options) => t('documentTitle', { title: options?.title });

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
  // This view spans the window, so it needs no offset for the header.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <NavigationContainer linking={linking} theme={THEME} documentTitle={{ formatter }}>
        {children}
        <NavigationEffects />
      </NavigationContainer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
