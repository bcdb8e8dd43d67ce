/** Turns a list of routes into the screens of `navigator`. A nested navigator draws its own headers. */
export function renderScreens(navigator, routes, t) {
  return routes.map((route) => (
    <navigator.Screen
      key={route.name}
      name={route.name}
      component={route.component}
      getComponent={route.getComponent}
      options={{
        title: route.titleKey && t(route.titleKey),
        headerShown: !route.routes,
        ...route.options,
      }}
    />
  ));
}
