import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';

function buildScreensConfig(routes) {
  return Object.fromEntries(
    routes.map((route) => [
      route.name,
      route.routes
        ? { screens: buildScreensConfig(route.routes) }
        : { path: route.path, parse: route.parse },
    ]),
  );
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
    // `initialRouteName` puts the home screen under a linked screen, so Back stays in the app.
    config: { initialRouteName: routes[0].name, screens: buildScreensConfig(routes) },
  };
}
