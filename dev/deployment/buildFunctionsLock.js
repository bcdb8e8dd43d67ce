import path from 'node:path/posix';

const FUNCTIONS_LOCATION = 'functions';

/** Returns the key in `packages` that Node's resolution finds for `name` from `fromLocation`. */
function resolveLocation(packages, fromLocation, name) {
  for (let directory = fromLocation || '.'; ; directory = path.dirname(directory)) {
    const location = path.join(directory, 'node_modules', name);
    if (location in packages) return location;
    if (directory === '.') return null;
  }
}

function listDependencyNames(entry) {
  const requiredPeerNames = Object.keys(entry.peerDependencies ?? {}).filter(
    (name) => !entry.peerDependenciesMeta?.[name]?.optional,
  );
  return [
    ...Object.keys({ ...entry.dependencies, ...entry.optionalDependencies }),
    ...requiredPeerNames,
  ];
}

/**
 * Maps each location in a standalone `functions/` to its location in the workspace. A package is
 * hoisted unless another version has its name, in which case it nests under its dependent.
 */
export function resolveDependencyLocations(rootPackages) {
  const rootLocations = { '': FUNCTIONS_LOCATION };
  const queue = [''];

  function addDependency(location, rootLocation) {
    rootLocations[location] = rootLocation;
    queue.push(location);
    const { link, resolved } = rootPackages[rootLocation];
    if (link) addDependency(path.relative(FUNCTIONS_LOCATION, resolved), resolved);
  }

  for (const dependent of queue) {
    for (const name of listDependencyNames(rootPackages[rootLocations[dependent]])) {
      const rootLocation = resolveLocation(rootPackages, rootLocations[dependent], name);
      const visibleLocation = resolveLocation(rootLocations, dependent, name);
      if (!rootLocation || rootLocations[visibleLocation] === rootLocation) continue;
      addDependency(
        path.join(visibleLocation ? dependent : '', 'node_modules', name),
        rootLocation,
      );
    }
  }
  return rootLocations;
}

function toStandaloneEntry({ dev, devOptional, peer, resolved, ...entry }) {
  return entry.link ? { resolved: path.relative(FUNCTIONS_LOCATION, resolved), link: true } : entry;
}

/** Returns a lock file for `functions/` alone, with exactly the versions of `rootLock`. */
export function buildFunctionsLock({ lockfileVersion, packages: rootPackages }) {
  const rootLocations = resolveDependencyLocations(rootPackages);
  const entries = Object.keys(rootLocations)
    .sort()
    .map((location) => [location, toStandaloneEntry(rootPackages[rootLocations[location]])]);
  const { name, version } = rootPackages[FUNCTIONS_LOCATION];
  return { name, version, lockfileVersion, requires: true, packages: Object.fromEntries(entries) };
}
