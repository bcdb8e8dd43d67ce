import Button from './Button';
import ErrorBanner from './ErrorBanner';
import Sheet from './Sheet';
import Text from './Text';

/** `command` is a useCommand result; it supplies the loading state, the error and the offline reason. */
export default function ConfirmSheet({
  message,
  confirmTitle,
  cancelTitle,
  onConfirm,
  destructive = false,
  command,
  disabledReason,
  children,
  ...sheetProps
}) {
  const footer = (
    <>
      <ErrorBanner message={command?.errorText} />
      <Button
        title={confirmTitle}
        variant={destructive ? 'danger' : 'primary'}
        loading={command?.isPending}
        disabledReason={command?.disabledReason || disabledReason}
        onPress={onConfirm}
      />
      {/* A command that was sent cannot be withdrawn. */}
      {cancelTitle && (
        <Button
          title={cancelTitle}
          variant="ghost"
          compact
          disabled={command?.isPending}
          onPress={sheetProps.onClose}
        />
      )}
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      {children}
    </Sheet>
  );
}
