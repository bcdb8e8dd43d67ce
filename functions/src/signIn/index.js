export const commands = {
  requestCode: () => import('./requestCode.js'),
  verifyCode: () => import('./verifyCode.js'),
};
