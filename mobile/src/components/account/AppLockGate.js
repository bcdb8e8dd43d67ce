import { useEffect } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import UnlockScreen from '../../screens/account/UnlockScreen';
import { startAppLock, useAppLockStore } from '../../store/appLock';
import { IsAppLockedContext } from '../ui/modalContexts';

/** Covers open sheets too. iOS cannot present a second Modal over one that is not its parent. */
function TopmostOverlay({ children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}

/** Hides `children` while the app is locked. They stay mounted, so no form loses its input. */
export default function AppLockGate({ children }) {
  const { isLoaded, isLocked } = useAppLockStore();
  const isHidden = !isLoaded || isLocked;

  useEffect(() => startAppLock(), []);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <IsAppLockedContext value={isHidden}>{children}</IsAppLockedContext>
      </View>
      {isLocked && (
        <TopmostOverlay>
          <UnlockScreen />
        </TopmostOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
