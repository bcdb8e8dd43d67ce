import { useCommand } from '../../hooks/server/useCommand';
import ConfirmSheet from './ConfirmSheet';

/** Confirms a command that takes no typed input. Mount it to open it. */
export default function CommandSheet({
  commandName,
  input,
  onClose,
  onSuccess = onClose,
  onError,
  ...sheetProps
}) {
  const command = useCommand(commandName);

  async function runCommand() {
    if (await command.run(input, { onError })) onSuccess();
  }

  return (
    <ConfirmSheet
      visible
      command={command}
      onConfirm={runCommand}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
