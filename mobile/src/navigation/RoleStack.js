import NavigationRoot from './NavigationRoot';
import RouteStack from './RouteStack';

/**
 * The root navigator of a role. `routes` are `{ name, getComponent, path, titleKey, options }`; the
 * first is the home screen. A route that hosts a navigator lists that navigator's `routes`.
 */
export default function RoleStack({ routes, layout }) {
  return (
    <NavigationRoot routes={routes}>
      <RouteStack routes={routes} layout={layout} />
    </NavigationRoot>
  );
}
