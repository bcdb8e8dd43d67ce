import { DomainError } from '@dasti/domain/errors';
import { DEFAULT_COURT_FEE_CAP_PAISE } from '@dasti/domain/limits';
import { requireCurrentFilingDate } from '@dasti/domain/taskGuards';

/** The checks on a draft's fields that need the clock or a stored setting. */
export async function assertDraftContent(unit, content) {
  const dateErrorCode = requireCurrentFilingDate({ task: content, now: unit.now });
  if (dateErrorCode) throw new DomainError(dateErrorCode, { field: 'filingDate' });
  if (content.courtFeePaise === 0) return;

  const feeConfig = await unit.get('config/fees');
  const capPaise = feeConfig?.courtFeeCapPaise ?? DEFAULT_COURT_FEE_CAP_PAISE;
  if (content.courtFeePaise > capPaise) {
    throw new DomainError('court_fee_too_high', { field: 'courtFeePaise', capPaise });
  }
}
