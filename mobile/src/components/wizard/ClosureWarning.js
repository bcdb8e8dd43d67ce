import { getIstInstant } from '@dasti/domain/istDates';
import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner';
import CheckboxRow from '../ui/CheckboxRow';

/** Explains a closed filing date and asks for confirmation. `dateCheck` is from useFilingDateCheck. */
export default function ClosureWarning({ dateCheck, action }) {
  const { t } = useTranslation('wizard');
  const { court, filingDate, closure, needsConfirmation, setIsConfirmed } = dateCheck;
  const params = {
    court: t(`terms:court.${court}`),
    date: filingDate,
    cutoffAt: closure.cutoffTime && getIstInstant(filingDate, closure.cutoffTime),
  };
  return (
    <Banner
      tone="warning"
      title={t(`closure.reason.${closure.code}`, params)}
      message={[closure.note, t('closure.consequence')].filter(Boolean).join('\n')}
      action={action}
    >
      <CheckboxRow
        label={t('closure.confirm')}
        value={!needsConfirmation}
        onChange={setIsConfirmed}
      />
    </Banner>
  );
}
