import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/text/useAnnouncement';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** The label above a control, and the error, hint and counter under it. */
export default function Field({ label, optional, error, hint, counter, children, ...props }) {
  const { t } = useTranslation('ui');
  useAnnouncement(error);
  return (
    <Stack gap="xs" {...props}>
      {Boolean(label) && (
        <Row justify="space-between" gap="sm">
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="textSecondary" style={fieldStyles.aside}>
              {t('optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <Row align="flex-start">
          <Stack fill>
            {Boolean(error) && (
              <Text role="alert" aria-live="polite" variant="caption" color="danger">
                {error}
              </Text>
            )}
            {!error && Boolean(hint) && (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </Stack>
          {counter && (
            <Text
              variant="caption"
              color={counter.count > counter.max ? 'danger' : 'textSecondary'}
            >
              {`${counter.count}/${counter.max}`}
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  aside: { flexShrink: 0 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    backgroundColor: colors.page,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  focused: {
    backgroundColor: colors.card,
    borderColor: colors.action,
    boxShadow: `0 0 0 1px ${colors.action}`,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
});
