import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppModal from '../components/ui/AppModal';
import { colors, sizes } from '../constants/theme';
import { useIsWideLayout } from '../hooks/layout/useIsWideLayout';
import DrawerOverlay from './DrawerOverlay';
import { OpenDrawerContext } from './OpenDrawerContext';
import OperatorDrawer from './OperatorDrawer';

/**
 * Shows the drawer beside the stack on a wide screen, and over it on a narrow one. React
 * Navigation's drawer would add Reanimated, which phones then load at start for every role.
 */
export default function OperatorLayout({ state, navigation, children }) {
  const { t } = useTranslation('operator');
  const isWide = useIsWideLayout();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = () => setIsDrawerOpen(false);

  function openSection(name) {
    closeDrawer();
    navigation.navigate(name, undefined, { pop: true });
  }

  const drawer = <OperatorDrawer stackState={state} onOpenSection={openSection} />;
  return (
    <View style={styles.layout}>
      {isWide && <View style={styles.sidebar}>{drawer}</View>}
      <View style={styles.stack}>
        <OpenDrawerContext value={() => setIsDrawerOpen(true)}>{children}</OpenDrawerContext>
      </View>
      <AppModal visible={isDrawerOpen && !isWide} label={t('desk')} onClose={closeDrawer}>
        <DrawerOverlay onClose={closeDrawer}>{drawer}</DrawerOverlay>
      </AppModal>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: sizes.drawerWidth,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  stack: { flex: 1 },
});
