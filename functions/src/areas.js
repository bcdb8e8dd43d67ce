/**
 * Each area's `index.js` may export `commands`, `jobs` and `sweepSteps`, keyed by name. Areas load
 * on first use, so a cold start pays only for the code that its request runs.
 */
const AREA_LOADERS = {
  signIn: () => import('./signIn/index.js'),
  account: () => import('./account/index.js'),
  people: () => import('./people/index.js'),
  payments: () => import('./payments/index.js'),
  drafts: () => import('./drafts/index.js'),
  tasks: () => import('./tasks/index.js'),
  courts: () => import('./courts/index.js'),
  notices: () => import('./notices/index.js'),
  files: () => import('./files/index.js'),
  paperwork: () => import('./paperwork/index.js'),
  fees: () => import('./fees/index.js'),
  earnings: () => import('./earnings/index.js'),
  payouts: () => import('./payouts/index.js'),
  books: () => import('./books/index.js'),
  disputes: () => import('./disputes/index.js'),
  oversight: () => import('./oversight/index.js'),
};

export const AREA_NAMES = Object.keys(AREA_LOADERS);

export function loadArea(areaName) {
  return AREA_LOADERS[areaName]();
}

/** Resolves `area.name` within one export of the area, such as `commands`. Null when undefined. */
export async function findAreaMember(exportName, qualifiedName) {
  const [areaName, memberName] = qualifiedName.split('.');
  const members = (await loadArea(areaName))[exportName] ?? {};
  return Object.hasOwn(members, memberName) ? members[memberName] : null;
}
