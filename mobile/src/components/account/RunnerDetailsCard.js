import { phoneSchema } from '@dasti/domain/accountForms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import FormTextField from '../ui/FormTextField';
import InfoRow from '../ui/InfoRow';
import CommandFormSheet from './CommandFormSheet';
import PortraitSheet from './PortraitSheet';
import { formatPhone } from './formatPhone';

export default function RunnerDetailsCard({ user, runnerProfile }) {
  const { t } = useTranslation('account');
  const [openSheet, setOpenSheet] = useState(null);
  const hasPortrait = Boolean(runnerProfile.portraitFileKey);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card title={t('profile.details')}>
      <InfoRow
        icon="call-outline"
        label={t('labels.phone')}
        description={formatPhone(user.phone)}
        onPress={() => setOpenSheet('phone')}
      />
      <InfoRow
        icon="camera-outline"
        label={t('labels.portrait')}
        description={t(hasPortrait ? 'portrait.present' : 'portrait.absent')}
        onPress={() => setOpenSheet('portrait')}
      />
      {openSheet === 'phone' && (
        <CommandFormSheet
          title={t('profile.changePhone')}
          commandName="account.updatePhone"
          schema={phoneSchema}
          defaultValues={{ phone: formatPhone(user.phone) }}
          onClose={closeSheet}
        >
          {(control) => (
            <FormTextField
              control={control}
              name="phone"
              label={t('labels.phone')}
              hint={t('hints.phone')}
            />
          )}
        </CommandFormSheet>
      )}
      {openSheet === 'portrait' && <PortraitSheet hasPortrait={hasPortrait} onClose={closeSheet} />}
    </Card>
  );
}
