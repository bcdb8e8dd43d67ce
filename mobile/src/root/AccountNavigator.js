import { createElement, memo } from 'react';
import RoleStack from '../navigation/RoleStack';
import { ROLE_CHOICE_ROUTES, SUSPENDED_ROUTES } from '../screens/account/accountRoutes';

// Required on first use, so that a device evaluates only the screens of its own role.
const NAVIGATOR_LOADERS = {
  advocate: () => require('../navigation/AdvocateNavigator').default,
  runner: () => require('../navigation/RunnerNavigator').default,
  operator: () => require('../navigation/OperatorNavigator').default,
};

function AccountNavigator({ user }) {
  if (user.state === 'suspended') return <RoleStack key="suspended" routes={SUSPENDED_ROUTES} />;
  if (!user.role) return <RoleStack key="roleChoice" routes={ROLE_CHOICE_ROUTES} />;
  return createElement(NAVIGATOR_LOADERS[user.role]());
}

// Its parent renders on each change of the network, a stored value or the account's listeners.
export default memo(AccountNavigator);
