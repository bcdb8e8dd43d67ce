import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import BrandCard from '../../components/account/BrandCard';
import BrandScreen from '../../components/account/BrandScreen';
import SignOutButton from '../../components/account/SignOutButton';
import Button from '../../components/ui/Button';
import ErrorBanner from '../../components/ui/ErrorBanner';
import Text from '../../components/ui/Text';
import { authenticateDeviceOwner } from '../../device/deviceAuthentication';
import { releaseAppLock } from '../../store/appLock';

export default function UnlockScreen() {
  const { t } = useTranslation('account');
  const [hasFailed, setHasFailed] = useState(false);
  const promptMessage = t('appLock.unlockPrompt');

  const requestUnlock = useCallback(() => {
    authenticateDeviceOwner(promptMessage).then((outcome) => {
      // 'unsecured' unlocks too: only someone who knew the screen lock could have removed it.
      if (outcome === 'failed') setHasFailed(true);
      else releaseAppLock();
    });
  }, [promptMessage]);

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, [requestUnlock]);

  return (
    <BrandScreen>
      <BrandCard title={t('appLock.title')} subtitle={t('appLock.subtitle')}>
        <ErrorBanner message={hasFailed ? t('appLock.failure.failed') : null} />
        <Button title={t('appLock.unlock')} icon="finger-print" onPress={requestUnlock} />
      </BrandCard>
      {hasFailed && (
        <>
          <SignOutButton variant="onDark" />
          <Text variant="caption" color="onDarkMuted" align="center">
            {t('signOut.message')}
          </Text>
        </>
      )}
    </BrandScreen>
  );
}
