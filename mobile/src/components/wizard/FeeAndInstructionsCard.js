import { MAX_TEXT_LENGTHS } from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import FormTextField from '../ui/FormTextField';

export default function FeeAndInstructionsCard({ control }) {
  const { t } = useTranslation('wizard');
  return (
    <Card>
      <FormTextField
        control={control}
        name="courtFee"
        preset="rupees"
        label={t('filing.courtFee')}
        hint={t('filing.courtFeeHint')}
        optional
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('task:case.instructions')}
        hint={t('filing.noPasswords')}
        maxCount={MAX_TEXT_LENGTHS.instructions}
        multiline
        optional
      />
    </Card>
  );
}
