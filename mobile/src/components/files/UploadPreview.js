import { IMAGE_MIMES, PDF_MIME } from '@dasti/domain/fileRules';
import { useTranslation } from 'react-i18next';
import { openFile } from '../../device/openFile';
import { useAsyncAction } from '../../hooks/server/useAsyncAction';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import ImagePreview from './ImagePreview';

/** Shows the device's copy of a picked file, so it can be checked without a network. */
export default function UploadPreview({ upload, label }) {
  const { t } = useTranslation('files');
  const { run, errorText } = useAsyncAction(openFile);

  if (IMAGE_MIMES.includes(upload.mime)) return <ImagePreview uri={upload.uri} label={label} />;
  if (upload.mime !== PDF_MIME) return null;
  return (
    <>
      <Button
        title={t('previewPdf')}
        icon="eye-outline"
        variant="secondary"
        compact
        onPress={() => run(upload)}
      />
      <ErrorBanner message={errorText} />
    </>
  );
}
