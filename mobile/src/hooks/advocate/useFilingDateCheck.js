import { useTranslation } from 'react-i18next';

import { useAccountStorage } from '../account/useAccountStorage';
import { useCourtDays } from './useCourtDays';

const STORAGE_KEY = 'confirmedClosure';

/**
 * Checks a draft's filing date, which may be null, against its court's calendar. The latest
 * confirmation of a closed day is stored, so that Fee Review does not ask for it a second time.
 */
export function useFilingDateCheck({ id, court, filingDate }) {
  const { t } = useTranslation('wizard');
  const courtDays = useCourtDays(court);
  const { value: confirmedKey, setValue: setConfirmedKey } = useAccountStorage(STORAGE_KEY);

  const isPast = filingDate !== null && filingDate < courtDays.today;
  const closure = filingDate === null || isPast ? null : courtDays.getClosure(filingDate);
  const closureKey = [id, court, filingDate, closure?.code].join('/');
  const needsConfirmation = closure !== null && confirmedKey !== closureKey;

  function getDisabledReason() {
    if (isPast) return t('errors:filing_date_passed');
    return needsConfirmation ? t('closure.required') : null;
  }

  return {
    ...courtDays,
    court,
    filingDate,
    closure,
    needsConfirmation,
    disabledReason: getDisabledReason(),
    setIsConfirmed: (isConfirmed) => setConfirmedKey(isConfirmed ? closureKey : null),
  };
}
