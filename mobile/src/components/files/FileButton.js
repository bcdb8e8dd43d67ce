import { useOpenFile } from '../../hooks/files/useOpenFile';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Stack from '../ui/Stack';

/** Runs a command that returns a file link, and opens the file. */
export default function FileButton({
  commandName = 'files.getFileLink',
  input,
  title,
  icon = 'document-attach-outline',
}) {
  const { open, isPending, errorText, disabledReason } = useOpenFile(commandName);
  return (
    <Stack gap="sm">
      <Button
        title={title}
        icon={icon}
        variant="secondary"
        compact
        loading={isPending}
        disabledReason={disabledReason}
        onPress={() => open(input)}
      />
      <ErrorBanner message={errorText} />
    </Stack>
  );
}
