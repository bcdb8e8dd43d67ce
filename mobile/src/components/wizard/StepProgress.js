import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../../constants/theme';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import { WIZARD_STEPS } from './wizardSteps';

export default function StepProgress({ stepIndex, title, summary }) {
  const { t } = useTranslation('wizard');
  return (
    <Stack>
      <Row gap="xs" aria-hidden>
        {WIZARD_STEPS.map((step, index) => (
          <View key={step} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
      <Stack gap="none">
        <Row justify="space-between">
          <Text variant="label" color="info" style={styles.stepNumber}>
            {t('progress', { stepNumber: stepIndex + 1, stepCount: WIZARD_STEPS.length })}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {summary}
          </Text>
        </Row>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: tones.brand.borderColor,
  },
  stepNumber: { flexShrink: 0 },
  reached: { backgroundColor: colors.action },
});
