import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';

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

export default function RouteStack({ routes, layout }) {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      layout={layout}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={(props) => <RouteFrame {...props} />}
    >
      {renderScreens(Stack, routes, t)}
    </Stack.Navigator>
  );
}
