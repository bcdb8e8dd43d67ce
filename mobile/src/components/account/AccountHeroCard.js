import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/account/useSession';
import PortraitAvatar from '../files/PortraitAvatar';
import HeroCard from '../ui/HeroCard';

export default function AccountHeroCard() {
  const { t } = useTranslation('account');
  const { user, runnerProfile } = useSession();
  const revision = runnerProfile?.portraitFileKey;
  const portrait = revision ? { kind: 'portrait', userId: user.id, revision } : null;

  return (
    <HeroCard
      leading={<PortraitAvatar name={user.fullName} file={portrait} size={56} />}
      label={user.role && t(`roles.${user.role}`)}
      title={user.fullName || t('profile.unnamed')}
      subtitle={user.email}
    />
  );
}
