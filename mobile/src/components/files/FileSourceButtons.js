import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { colors, COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '../../constants/theme';
import { useErrorText } from '../../hooks/text/useErrorText';
import Banner from '../ui/Banner';
import ErrorBanner from '../ui/ErrorBanner';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  gallery: 'images-outline',
  files: 'document-attach-outline',
};

/** `picker` is a `useFilePicker` result, and `pickOptions` are passed to its `openPicker`. */
export default function FileSourceButtons({ picker, pickOptions, disabledReason }) {
  const { t } = useTranslation('files');
  const getErrorText = useErrorText();
  const isDisabled = Boolean(disabledReason);
  const color = isDisabled ? 'textSecondary' : 'action';

  return (
    <Stack gap="sm">
      <Row gap="sm" align="stretch">
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <Touchable
            key={source}
            aria-label={t(`source.${source}`)}
            disabled={isDisabled}
            onPress={() => picker.openPicker(source, pickOptions)}
            style={[styles.button, isDisabled && styles.disabled]}
          >
            <Icon name={icon} size={24} color={color} />
            <Text
              variant="captionStrong"
              color={color}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {t(`source.${source}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {isDisabled && (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      )}
      {picker.error?.code === 'picker_permission_denied' ? (
        <Banner
          tone="warning"
          message={getErrorText(picker.error)}
          action={{
            title: t('openSettings'),
            icon: 'settings-outline',
            onPress: () => Linking.openSettings(),
          }}
        />
      ) : (
        <ErrorBanner message={getErrorText(picker.error)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.tint,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  disabled: { backgroundColor: colors.disabled },
});
