import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import { useIsWideLayout } from '../hooks/layout/useIsWideLayout';
import { colors } from '../constants/theme';
import NavigationRoot from './NavigationRoot';
import OperatorDrawer from './OperatorDrawer';
import OperatorHeader from './OperatorHeader';
import { OPERATOR_DETAIL_ROUTES, OPERATOR_SECTIONS } from './operatorRoutes';
import RouteStack from './RouteStack';

const Drawer = createDrawerNavigator();

const DRAWER_STYLE = { width: 272 };
const SECTION_OPTIONS = {
  header: (props) => <OperatorHeader {...props} />,
  animation: 'none',
  gestureEnabled: false,
};
const STACK_ROUTES = [
  ...OPERATOR_SECTIONS.map((route) => ({
    ...route,
    options: { ...SECTION_OPTIONS, ...route.options },
  })),
  ...OPERATOR_DETAIL_ROUTES,
];
const DRAWER_ROUTES = [{ name: 'Desk', routes: STACK_ROUTES }];

function DeskStack() {
  return <RouteStack routes={STACK_ROUTES} />;
}

/** The stack is inside the drawer, so that a wide screen keeps the drawer beside detail screens. */
export default function OperatorNavigator() {
  const { t } = useTranslation('operator');
  const isWide = useIsWideLayout();
  return (
    <NavigationRoot routes={DRAWER_ROUTES}>
      <Drawer.Navigator
        drawerContent={(props) => <OperatorDrawer {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: isWide ? 'permanent' : 'front',
          drawerStyle: DRAWER_STYLE,
          overlayColor: colors.backdrop,
          overlayAccessibilityLabel: t('closeMenu'),
          // An edge swipe is Back on both platforms, so a swipe only closes the drawer.
          swipeEdgeWidth: 0,
        }}
      >
        <Drawer.Screen name="Desk" component={DeskStack} />
      </Drawer.Navigator>
    </NavigationRoot>
  );
}
