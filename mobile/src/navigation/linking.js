import { getStateFromPath } from '@react-navigation/native';
import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';

/** `initialRouteName` puts the home screen under a linked screen, so Back stays in the app. */
function buildNavigatorConfig(routes) {
  const entries = routes.map((route) => [
    route.name,
    route.routes ? buildNavigatorConfig(route.routes) : { path: route.path },
  ]);
  return { initialRouteName: routes[0].name, screens: Object.fromEntries(entries) };
}

function buildHomeState([{ name, routes }]) {
  return { routes: [routes ? { name, state: buildHomeState(routes) } : { name, path: '' }] };
}

/**
 * Unlike `getInitialURL`, `getLinkingURL` also returns a link that was opened while the sign-in
 * screen was showing. It is cleared so that the next account does not start at the same link.
 */
function consumeLinkingUrl() {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

export function createLinking(routes) {
  return {
    prefixes: [createURL('/')],
    getInitialURL: consumeLinkingUrl,
    config: buildNavigatorConfig(routes),
    // The first match compiles and sorts every route's pattern, which a start at Home can skip.
    getStateFromPath: (path, options) =>
      path === '/' ? buildHomeState(routes) : getStateFromPath(path, options),
  };
}
