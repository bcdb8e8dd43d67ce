import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BrandCard from '../../components/account/BrandCard';
import BrandScreen from '../../components/account/BrandScreen';
import RoleOption from '../../components/account/RoleOption';
import SignOutButton from '../../components/account/SignOutButton';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import Stack from '../../components/ui/Stack';
import { useCommand } from '../../hooks/server/useCommand';
import { useSession } from '../../hooks/account/useSession';

const ROLE_ICONS = { advocate: 'briefcase-outline', runner: 'walk-outline' };

export default function RoleChoiceScreen() {
  const { t } = useTranslation('account');
  const { user } = useSession();
  const [role, setRole] = useState(null);
  // The role's navigator replaces this screen once the ID token carries the role.
  const [isChosen, setIsChosen] = useState(false);
  const chooseRole = useCommand('account.chooseRole');

  async function handleConfirm() {
    if (await chooseRole.run({ role })) setIsChosen(true);
  }

  function handleClose() {
    setRole(null);
    chooseRole.reset();
  }

  return (
    <BrandScreen>
      <BrandCard title={t('roleChoice.title')} subtitle={user.email}>
        <Stack>
          {Object.entries(ROLE_ICONS).map(([option, icon]) => (
            <RoleOption
              key={option}
              icon={icon}
              title={t(`roleChoice.options.${option}.title`)}
              description={t(`roleChoice.options.${option}.description`)}
              onPress={() => setRole(option)}
            />
          ))}
        </Stack>
      </BrandCard>
      <SignOutButton variant="onDark" />
      {role && (
        <ConfirmSheet
          visible
          title={t(`roleChoice.options.${role}.question`)}
          message={t('roleChoice.warning', { email: user.email })}
          confirmTitle={t(`roleChoice.options.${role}.confirm`)}
          cancelTitle={t('roleChoice.cancel')}
          command={{ ...chooseRole, isPending: chooseRole.isPending || isChosen }}
          onConfirm={handleConfirm}
          onClose={handleClose}
        />
      )}
    </BrandScreen>
  );
}
