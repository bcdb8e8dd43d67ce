import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import NavigationRoot from './NavigationRoot';
import { renderScreens } from './renderScreens';
import RouteFrame from './RouteFrame';
import StackHeader from './StackHeader';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  header: (props) => <StackHeader {...props} />,
  headerMode: 'screen',
  // Without this, a browser scrolls the whole page, and headers and footers scroll away with it.
  cardStyle: { flex: 1 },
};

/**
 * The root navigator of a role. `routes` are `{ name, getComponent, path, titleKey, options }`; the
 * first is the home screen. A route that hosts a navigator lists that navigator's `routes`.
 */
function RoleStack({ routes, layout }) {
  const { t } = useTranslation();
  return (
    <NavigationRoot routes={routes}>
      <Stack.Navigator
        layout={layout}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={(props) => <RouteFrame {...props} />}
      >
        {renderScreens(Stack, routes, t)}
      </Stack.Navigator>
    </NavigationRoot>
  );
}

// Its parent renders on each snapshot of the home screen's lists.
export default memo(RoleStack);
