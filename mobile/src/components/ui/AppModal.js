import { createContext, useContext, useEffect, useState } from 'react';
import { Modal } from 'react-native';

import { IsAppLockedContext, IsScreenFocusedContext } from './modalContexts';

/** Tells the enclosing modal whether a nested one covers it. */
const SetIsCoveredContext = createContext(() => {});

/**
 * iOS ignores a Modal that is presented while a sibling is still being dismissed. Dismissal here
 * is not animated and presentation waits one frame, so one can close as another opens. A modal
 * that opens over another must be rendered as its child.
 */
export default function AppModal({ visible = true, ...props }) {
  // A native Modal is dismissed when its screen is detached, and Android never shows it again.
  const isScreenFocused = useContext(IsScreenFocusedContext);
  return visible && isScreenFocused ? <DeferredModal {...props} /> : null;
}

function DeferredModal({ onClose, label, children }) {
  const [isPresented, setIsPresented] = useState(false);
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = useContext(SetIsCoveredContext);
  const isAppLocked = useContext(IsAppLockedContext);

  useEffect(() => {
    // The newest native window is on top, so this one would cover the lock screen.
    if (isAppLocked) return undefined;
    const frameId = requestAnimationFrame(() => setIsPresented(true));
    return () => cancelAnimationFrame(frameId);
  }, [isAppLocked]);

  useEffect(() => {
    setIsParentCovered(true);
    return () => setIsParentCovered(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      visible={isPresented}
      aria-label={label}
      // react-native-web leaves aria-modal on a covered modal, which would trap a screen reader.
      aria-hidden={isCovered}
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SetIsCoveredContext value={setIsCovered}>{children}</SetIsCoveredContext>
    </Modal>
  );
}
