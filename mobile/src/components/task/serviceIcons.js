import { getServiceCategory } from '@dasti/domain/services';

const CATEGORY_ICONS = {
  processingFee: 'mail-open-outline',
  certifiedCopy: 'ribbon-outline',
  eFiling: 'documents-outline',
};

/** `serviceCode` is null on a draft that has no service yet. */
export function getServiceIcon(serviceCode) {
  return CATEGORY_ICONS[getServiceCategory(serviceCode)] ?? 'document-outline';
}
