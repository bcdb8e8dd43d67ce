/**
 * The wizard offers a category, then one of its sub-types. `detailFields` lists the optional
 * case fields that only this category asks for.
 */
export const SERVICE_CATEGORIES = {
  processingFee: { codes: ['PF', 'PF_RC'], detailFields: ['partyToServe', 'nextHearingDate'] },
  certifiedCopy: { codes: ['CC'], detailFields: ['papersToCopy', 'copyCount', 'copyUrgency'] },
  eFiling: { codes: ['EF_FRESH', 'EF_IA', 'EF_MISC'], detailFields: [] },
};

export const SERVICE_CODES = Object.values(SERVICE_CATEGORIES).flatMap(({ codes }) => codes);

export function getServiceCategory(serviceCode) {
  return Object.keys(SERVICE_CATEGORIES).find((category) =>
    SERVICE_CATEGORIES[category].codes.includes(serviceCode),
  );
}

export function getDetailFields(serviceCode) {
  return SERVICE_CATEGORIES[getServiceCategory(serviceCode)].detailFields;
}
