import { useTranslation } from 'react-i18next';
import HelpCard from '../../components/account/HelpCard';
import LanguageSwitch from '../../components/account/LanguageSwitch';
import AccountHeroCard from '../../components/account/AccountHeroCard';
import SignOutButton from '../../components/account/SignOutButton';
import Banner from '../../components/ui/Banner';
import Card from '../../components/ui/Card';
import InfoRow from '../../components/ui/InfoRow';
import Screen from '../../components/ui/Screen';
import { useSession } from '../../hooks/account/useSession';

export default function SuspendedScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { user } = useSession();

  return (
    <Screen>
      <Banner
        tone="danger"
        icon="pause-circle"
        title={t('suspended.title')}
        message={t('suspended.message')}
      />
      <AccountHeroCard />
      {(user.role === 'advocate' || user.role === 'runner') && (
        <Card>
          <InfoRow
            icon="wallet-outline"
            label={t('money.title')}
            description={t(`money.descriptions.${user.role}`)}
            onPress={() => navigation.navigate('OwnMoney')}
          />
        </Card>
      )}
      <HelpCard user={user} />
      <Card title={t('signIn:language')}>
        <LanguageSwitch />
      </Card>
      <SignOutButton />
    </Screen>
  );
}
