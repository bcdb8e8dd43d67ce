import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes } from '../constants/theme';
import { useEntryOffset } from '../hooks/layout/useEntryOffset';

export default function DrawerOverlay({ onClose, children }) {
  const { t } = useTranslation('operator');
  const translateX = useEntryOffset(-sizes.drawerWidth);
  return (
    <View style={styles.overlay} onAccessibilityEscape={onClose}>
      <Animated.View style={[styles.panel, { transform: [{ translateX }] }]}>
        {children}
      </Animated.View>
      <Pressable
        role="button"
        aria-label={t('closeMenu')}
        onPress={onClose}
        style={styles.backdrop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, flexDirection: 'row', backgroundColor: colors.backdrop },
  panel: { width: sizes.drawerWidth, backgroundColor: colors.card },
  backdrop: { flex: 1 },
});
