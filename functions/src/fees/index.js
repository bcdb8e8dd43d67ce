export const commands = {
  setCourtFeeCap: () => import('./setCourtFeeCap.js'),
  setServiceFee: () => import('./setServiceFee.js'),
};
