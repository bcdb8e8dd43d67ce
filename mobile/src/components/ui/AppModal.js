import { useEffect, useState } from 'react';
import { Modal } from 'react-native';

/**
 * iOS ignores a Modal that is presented while a sibling is still being dismissed. Dismissal here
 * is not animated and presentation waits one frame, so one can close as another opens. A modal
 * that opens over another must be rendered as its child.
 */
export default function AppModal({ visible = true, ...props }) {
  return visible ? <DeferredModal {...props} /> : null;
}

function DeferredModal({ onClose, label, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPresented(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <Modal
      visible={isPresented}
      aria-label={label}
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
