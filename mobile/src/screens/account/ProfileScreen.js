import { useTranslation } from 'react-i18next';
import AppLockSwitch from '../../components/account/AppLockSwitch';
import BillingCard from '../../components/account/BillingCard';
import HelpCard from '../../components/account/HelpCard';
import LanguageSwitch from '../../components/account/LanguageSwitch';
import NewTaskAlertsSwitch from '../../components/account/NewTaskAlertsSwitch';
import AccountHeroCard from '../../components/account/AccountHeroCard';
import RunnerCourtsCard from '../../components/account/RunnerCourtsCard';
import RunnerDetailsCard from '../../components/account/RunnerDetailsCard';
import SignOutButton from '../../components/account/SignOutButton';
import VerificationCard from '../../components/account/VerificationCard';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import { useSession } from '../../hooks/account/useSession';

export default function ProfileScreen() {
  const { t } = useTranslation('account');
  const { user, runnerProfile } = useSession();

  return (
    <Screen>
      <AccountHeroCard />
      {user.role !== 'operator' && <VerificationCard user={user} />}
      {user.role === 'advocate' && <BillingCard user={user} />}
      {runnerProfile && (
        <>
          <RunnerDetailsCard user={user} runnerProfile={runnerProfile} />
          <RunnerCourtsCard user={user} courts={runnerProfile.courts} />
        </>
      )}
      <Card title={t('profile.settings')}>
        <LanguageSwitch />
        {user.role === 'runner' && <NewTaskAlertsSwitch userId={user.id} />}
        <AppLockSwitch />
      </Card>
      <HelpCard user={user} />
      <SignOutButton needsConfirmation />
    </Screen>
  );
}
