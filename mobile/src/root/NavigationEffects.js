import PickerRedirect from './PickerRedirect';
import { useSession } from '../hooks/account/useSession';
import NoticeAlerts from './NoticeAlerts';
import VerificationRedirect from './VerificationRedirect';

/** Background work that navigates. It renders inside the NavigationContainer, after the navigator. */
export default function NavigationEffects() {
  const { user } = useSession();
  if (user.state !== 'active' || !user.role) return null;

  return (
    <>
      <NoticeAlerts />
      {user.role !== 'operator' && user.verificationState === null && <VerificationRedirect />}
      <PickerRedirect />
    </>
  );
}
