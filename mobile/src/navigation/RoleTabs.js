import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import BrandMark from '../components/ui/BrandMark';
import AppHeader from './AppHeader';
import { renderScreens } from './renderScreens';
import RouteFrame from './RouteFrame';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

/** `routes` are those of RoleStack, plus `icon` and an optional shorter `labelKey`. */
export default function RoleTabs({ routes, eyebrow, badges = {}, centerAction }) {
  const { t } = useTranslation();
  const renderHeader = ({ options }) => (
    <AppHeader options={options} eyebrow={eyebrow} leading={<BrandMark size={40} />} />
  );
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ header: renderHeader }}
      screenLayout={(props) => <RouteFrame {...props} hasTabBar />}
      tabBar={(props) => (
        <TabBar {...props} routes={routes} badges={badges} centerAction={centerAction} />
      )}
    >
      {renderScreens(Tabs, routes, t)}
    </Tabs.Navigator>
  );
}
