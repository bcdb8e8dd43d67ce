import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { COMPACT_FONT_SCALE_LIMIT } from '../../constants/theme';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import { useIsKeyboardVisible } from '../../hooks/layout/useIsKeyboardVisible';
import StepProgress from './StepProgress';
import { useStepBack } from '../../hooks/advocate/useStepBack';
import { WIZARD_STEPS } from './wizardSteps';

/** The frame of a wizard step. `summary` recalls earlier steps. `next` holds its Button's props. */
export default function WizardStep({ title, summary, next, errorText, children }) {
  const { t } = useTranslation('wizard');
  const { name, params } = useRoute();
  const isKeyboardVisible = useIsKeyboardVisible();
  const stepIndex = WIZARD_STEPS.indexOf(name);
  useStepBack(WIZARD_STEPS[stepIndex - 1], params.taskId);

  // Pinned in the footer, except while the keyboard needs that space.
  const disclaimer = (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
    >
      {t('disclaimer')}
    </Text>
  );
  const footer = (
    <>
      <ErrorBanner message={errorText} />
      {!isKeyboardVisible && disclaimer}
      <Button title={t('next')} {...next} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StepProgress stepIndex={stepIndex} title={title} summary={summary} />
      {children}
      {isKeyboardVisible && disclaimer}
    </Screen>
  );
}
