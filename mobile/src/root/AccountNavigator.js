import { memo } from 'react';
import AdvocateNavigator from '../navigation/AdvocateNavigator';
import OperatorNavigator from '../navigation/OperatorNavigator';
import RoleStack from '../navigation/RoleStack';
import RunnerNavigator from '../navigation/RunnerNavigator';
import { ROLE_CHOICE_ROUTES, SUSPENDED_ROUTES } from '../screens/account/accountRoutes';

function AccountNavigator({ user }) {
  if (user.state === 'suspended') return <RoleStack key="suspended" routes={SUSPENDED_ROUTES} />;
  if (user.role === 'advocate') return <AdvocateNavigator />;
  if (user.role === 'runner') return <RunnerNavigator />;
  if (user.role === 'operator') return <OperatorNavigator />;
  return <RoleStack key="roleChoice" routes={ROLE_CHOICE_ROUTES} />;
}

// Its parent renders on each change of the network, a stored value or the account's listeners.
export default memo(AccountNavigator);
