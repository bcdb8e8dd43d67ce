import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { getEnvironment } from '../../store/environment';
import InfoRow from '../ui/InfoRow';

export default function SupportRow() {
  const { t } = useTranslation('legal');
  const [hasMailApp, setHasMailApp] = useState(true);
  const { supportEmail } = getEnvironment().settings;

  return (
    <InfoRow
      role="link"
      icon="mail-outline"
      label={t('contact')}
      description={hasMailApp ? supportEmail : t('noMailApp', { supportEmail })}
      onPress={() => Linking.openURL(`mailto:${supportEmail}`).catch(() => setHasMailApp(false))}
    />
  );
}
