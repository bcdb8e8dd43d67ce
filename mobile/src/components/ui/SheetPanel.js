import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE_LIMIT, colors, radii, sizes, spacing } from '../../constants/theme';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import { useEntryOffset } from '../../hooks/layout/useEntryOffset';
import { useIsKeyboardVisible } from '../../hooks/layout/useIsKeyboardVisible';

const ENTRY_OFFSET = 32;

export default function SheetPanel({ title, onClose, footer, children }) {
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isDialog = useWindowDimensions().width > sizes.contentWidth;
  const translateY = useEntryOffset(ENTRY_OFFSET);
  const paddingBottom = spacing.lg + (isKeyboardVisible || isDialog ? 0 : insets.bottom);

  function handleBackdropPress() {
    if (isKeyboardVisible) Keyboard.dismiss();
    else onClose();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.overlay,
        isDialog && styles.dialogOverlay,
        { paddingTop: insets.top + spacing.lg },
      ]}
    >
      {/* Not a Pressable: the browser's focus trap would put the initial focus on it. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleBackdropPress}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isDialog && styles.dialog,
          { paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title}
          </Text>
          <IconButton icon="close" tone="neutral" label={t('close')} onPress={onClose} />
        </Row>
        <FormScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
        {footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  dialogOverlay: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: { maxWidth: sizes.sheetWidth, marginBottom: spacing.lg, borderRadius: radii.sheet },
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
