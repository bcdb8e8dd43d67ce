import { useState } from 'react';

import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';
import ErrorBanner from '../ui/ErrorBanner';

/**
 * Asks before a status change, which cannot be undone. `command` is a useTaskCommand result,
 * `sheet` holds the props of the ConfirmSheet and `children` are its content. The sheet stays open
 * until the new status unmounts this button.
 */
export default function TransitionButton({
  command,
  sheet,
  refusalText,
  children,
  ...buttonProps
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ErrorBanner message={isConfirming ? null : command.errorText} />
      <Button
        loading={command.isPending}
        disabledReason={refusalText ?? command.disabledReason}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        visible={isConfirming}
        command={command}
        disabledReason={refusalText}
        onConfirm={command.run}
        onClose={() => setIsConfirming(false)}
        {...sheet}
      >
        {children}
      </ConfirmSheet>
    </>
  );
}
