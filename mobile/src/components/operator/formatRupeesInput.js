import { PAISE_PER_RUPEE } from '@dasti/domain/money';

/** Returns the text that an amount field starts with. `paise` may be undefined. */
export function formatRupeesInput(paise) {
  return paise === undefined ? '' : String(paise / PAISE_PER_RUPEE);
}
