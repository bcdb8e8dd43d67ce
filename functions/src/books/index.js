export const commands = {
  getMonth: () => import('./getMonth.js'),
};
