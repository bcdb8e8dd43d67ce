import { useOpenFile } from '../../hooks/useOpenFile';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';

/** Runs a command that returns a file link, and opens the file. */
export default function ExportButton({ commandName, input, title }) {
  const file = useOpenFile(commandName);
  return (
    <>
      <Button
        title={title}
        variant="secondary"
        icon="download-outline"
        compact
        loading={file.isPending}
        disabledReason={file.disabledReason}
        onPress={() => file.open(input)}
      />
      <ErrorBanner message={file.errorText} />
    </>
  );
}
