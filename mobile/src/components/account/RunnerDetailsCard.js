import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredSheet } from '../../hooks/forms/useStoredSheet';
import Card from '../ui/Card';
import InfoRow from '../ui/InfoRow';
import PhoneSheet from './PhoneSheet';
import PortraitSheet from './PortraitSheet';
import { formatPhone } from './formatPhone';

export default function RunnerDetailsCard({ user, runnerProfile }) {
  const { t } = useTranslation('account');
  const [isEditingPhone, setIsEditingPhone] = useState(false);
  const portraitSheet = useStoredSheet('isEditingPortrait');
  const hasPortrait = Boolean(runnerProfile.portraitFileKey);

  return (
    <Card title={t('profile.details')}>
      <InfoRow
        icon="call-outline"
        label={t('labels.phone')}
        description={formatPhone(user.phone)}
        onPress={() => setIsEditingPhone(true)}
      />
      <InfoRow
        icon="camera-outline"
        label={t('labels.portrait')}
        description={t(hasPortrait ? 'portrait.present' : 'portrait.absent')}
        onPress={portraitSheet.open}
      />
      {isEditingPhone && <PhoneSheet phone={user.phone} onClose={() => setIsEditingPhone(false)} />}
      {portraitSheet.isOpen && (
        <PortraitSheet hasPortrait={hasPortrait} onClose={portraitSheet.close} />
      )}
    </Card>
  );
}
