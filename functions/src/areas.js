/**
 * Each area's `index.js` may export the tables `commands`, `jobs` and `sweepSteps`. A table maps a
 * name to the import of the module that exports it, so a cold start loads only the code that it runs.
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

async function loadTable(tableName, areaName) {
  return (await AREA_LOADERS[areaName]())[tableName] ?? {};
}

/** Resolves to every `area.name` in the tables called `tableName`. */
export async function listAreaMemberNames(tableName) {
  const namesByArea = await Promise.all(
    Object.keys(AREA_LOADERS).map(async (areaName) =>
      Object.keys(await loadTable(tableName, areaName)).map((name) => `${areaName}.${name}`),
    ),
  );
  return namesByArea.flat();
}

/** Loads `area.name` from the table `tableName`. Resolves to null when the table has no such name. */
export async function findAreaMember(tableName, qualifiedName) {
  const [areaName, memberName] = qualifiedName.split('.');
  const table = await loadTable(tableName, areaName);
  return Object.hasOwn(table, memberName) ? (await table[memberName]())[memberName] : null;
}
