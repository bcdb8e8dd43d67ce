import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { savePreferences } from '../api/writes';
import { useAccountStorage } from '../hooks/account/useAccountStorage';
import { useIsOnline } from '../hooks/server/useIsOnline';
import { logWarning } from '../store/logWarning';

/** Tells the server this device's language, once for each change, so that e-mails follow it. */
export function useLanguageSync(user) {
  const { i18n } = useTranslation();
  const { language } = i18n;
  const isOnline = useIsOnline();
  const { value: sentLanguage, isLoaded, setValue } = useAccountStorage('sentLanguage');
  const userId = user?.state === 'active' ? user.id : null;

  useEffect(() => {
    if (!userId || !isOnline || !isLoaded || language === sentLanguage) return;
    savePreferences(userId, { language }).then(
      () => setValue(language),
      (error) => logWarning('Saving the language preference failed.', error),
    );
  }, [userId, isOnline, isLoaded, language, sentLanguage, setValue]);
}
