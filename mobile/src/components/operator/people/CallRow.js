import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { formatPhone } from '../../account/formatPhone';
import InfoRow from '../../ui/InfoRow';

/** Opens the dialler with a runner's `phone`. */
export default function CallRow({ phone }) {
  const { t } = useTranslation('operator');
  const [hasDialler, setHasDialler] = useState(true);
  return (
    <InfoRow
      role="link"
      icon="call-outline"
      tone="success"
      label={formatPhone(phone)}
      description={t(hasDialler ? 'person.call' : 'person.noDialler')}
      onPress={() => Linking.openURL(`tel:${phone}`).catch(() => setHasDialler(false))}
    />
  );
}
