import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../constants/theme';
import { useOpenFile } from '../../hooks/files/useOpenFile';
import ErrorBanner from '../ui/ErrorBanner';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import InfoRow from '../ui/InfoRow';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

/** Opens the file that `commandName` returns a link to. On a phone it can also be shared. */
export default function DownloadRow({ commandName, input, label, description, ...rowProps }) {
  const { t } = useTranslation('billing');
  const { open, share, canShare, isPending, errorText, disabledReason } = useOpenFile(commandName);
  const isDisabled = Boolean(disabledReason);
  const statusIcon = isPending ? (
    <ActivityIndicator aria-hidden color={colors.action} />
  ) : (
    <Icon
      name={canShare ? 'open-outline' : 'download-outline'}
      color={isDisabled ? 'controlBorder' : 'action'}
    />
  );

  return (
    <Stack gap="sm">
      <Row>
        <Stack fill>
          <InfoRow
            label={label}
            description={isDisabled ? `${description}\n${disabledReason}` : description}
            trailing={statusIcon}
            disabled={isDisabled}
            aria-busy={isPending}
            onPress={() => open(input)}
            {...rowProps}
          />
        </Stack>
        {canShare && (
          <IconButton
            icon="share-social-outline"
            label={t('share', { label })}
            disabled={isDisabled}
            onPress={() => share(input)}
          />
        )}
      </Row>
      <ErrorBanner message={errorText} />
    </Stack>
  );
}
