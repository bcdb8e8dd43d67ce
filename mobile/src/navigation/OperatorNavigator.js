import OperatorHeader from './OperatorHeader';
import OperatorLayout from './OperatorLayout';
import { OPERATOR_DETAIL_ROUTES, OPERATOR_SECTIONS } from './operatorRoutes';
import RoleStack from './RoleStack';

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

export default function OperatorNavigator() {
  return <RoleStack routes={STACK_ROUTES} layout={(props) => <OperatorLayout {...props} />} />;
}
