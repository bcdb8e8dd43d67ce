import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useErrorText } from '../../hooks/text/useErrorText';
import { useRemoteImage } from '../../hooks/files/useRemoteImage';
import Button from '../ui/Button';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import ImagePreview, { previewStyles } from './ImagePreview';

/** `file` is the input of `files.getFileLink`. */
export default function RemoteImage({ file, label, offlineKey }) {
  const { t } = useTranslation('files');
  const getErrorText = useErrorText();
  const { uri, error, retry } = useRemoteImage(file, { offlineKey });

  if (uri) return <ImagePreview uri={uri} label={label} />;
  return (
    <Stack style={previewStyles.frame}>
      {error ? (
        <>
          <Text variant="caption" color="textSecondary" align="center">
            {getErrorText(error)}
          </Text>
          <Button
            title={t('reloadImage')}
            icon="refresh"
            variant="secondary"
            compact
            onPress={retry}
          />
        </>
      ) : (
        <ActivityIndicator aria-label={t('loadingFile', { name: label })} color={colors.action} />
      )}
    </Stack>
  );
}
