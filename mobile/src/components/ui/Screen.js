import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, sizes, spacing } from '../../constants/theme';
import FormScrollView from './FormScrollView';
import OfflineBanner from './OfflineBanner';
import { ScreenContext } from './ScreenContext';
import { useIsKeyboardVisible } from '../../hooks/layout/useIsKeyboardVisible';

/** The root of every screen. Pass `scroll={false}` when a child, such as DataList, scrolls itself. */
export default function Screen({
  children,
  footer,
  scroll = true,
  scrollRef,
  cachedAt,
  background = 'page',
  centered = false,
}) {
  const { isInNavigator, hasHeader, hasTabBar, isWide } = useContext(ScreenContext);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = hasTabBar || isKeyboardVisible ? 0 : insets.bottom;
  const frame = {
    backgroundColor: colors[background],
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: footer ? 0 : bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const column = [styles.column, isWide && styles.wideColumn];

  return (
    <KeyboardAvoidingView behavior="padding" enabled={!isInNavigator} style={styles.fill}>
      <LinearGradient colors={gradients[background]} style={[styles.fill, frame]}>
        <StatusBar style={background === 'navy' ? 'light' : 'dark'} />
        <OfflineBanner cachedAt={cachedAt} />
        {scroll ? (
          <FormScrollView
            ref={scrollRef}
            contentContainerStyle={[column, styles.scrollContent, centered && styles.centered]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[column, styles.fill, centered && styles.centered]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </LinearGradient>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  wideColumn: { maxWidth: sizes.wideContentWidth },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xxxl },
  centered: { justifyContent: 'center' },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footerContent: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.md },
});
