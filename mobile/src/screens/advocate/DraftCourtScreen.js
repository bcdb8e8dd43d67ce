import { COURT_CODES } from '@dasti/domain/courts';
import { useTranslation } from 'react-i18next';

import Stack from '../../components/ui/Stack';
import DraftGuard from '../../components/wizard/DraftGuard';
import OptionCard from '../../components/wizard/OptionCard';
import WizardStep from '../../components/wizard/WizardStep';

export default function DraftCourtScreen({ navigation }) {
  return <DraftGuard>{(draft) => <CourtStep draft={draft} navigation={navigation} />}</DraftGuard>;
}

function CourtStep({ draft, navigation }) {
  const { t } = useTranslation('wizard');
  const next = {
    disabledReason: draft.values.court ? null : t('court.required'),
    onPress: () => navigation.navigate('DraftService', { taskId: draft.id }),
  };
  return (
    <WizardStep title={t('court.title')} next={next}>
      <Stack role="radiogroup" aria-label={t('court.title')}>
        {COURT_CODES.map((court) => (
          <OptionCard
            key={court}
            icon="business-outline"
            label={t(`terms:court.${court}`)}
            isSelected={court === draft.values.court}
            onPress={() => draft.updateValues({ court })}
          />
        ))}
      </Stack>
    </WizardStep>
  );
}
