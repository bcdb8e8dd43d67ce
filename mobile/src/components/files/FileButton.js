import { useOpenFile } from '../../hooks/useOpenFile';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Stack from '../ui/Stack';

/** Opens `file`, which is the input of `files.getFileLink`. */
export default function FileButton({ file, title }) {
  const { open, isPending, errorText, disabledReason } = useOpenFile('files.getFileLink');
  return (
    <Stack gap="sm">
      <Button
        title={title}
        icon="document-attach-outline"
        variant="secondary"
        compact
        loading={isPending}
        disabledReason={disabledReason}
        onPress={() => open(file)}
      />
      <ErrorBanner message={errorText} />
    </Stack>
  );
}
