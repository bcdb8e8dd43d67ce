import { SERVICE_CATEGORIES } from '@dasti/domain/services';
import { useTranslation } from 'react-i18next';

import DataState from '../../components/ui/DataState';
import Stack from '../../components/ui/Stack';
import DraftGuard from '../../components/wizard/DraftGuard';
import ServiceOption from '../../components/wizard/ServiceOption';
import WizardStep from '../../components/wizard/WizardStep';
import { useBaseFees } from '../../hooks/advocate/useBaseFees';

export default function DraftServiceScreen({ navigation }) {
  return (
    <DraftGuard>{(draft) => <ServiceStep draft={draft} navigation={navigation} />}</DraftGuard>
  );
}

function ServiceStep({ draft, navigation }) {
  const { t } = useTranslation('wizard');
  const feesQuery = useBaseFees();
  const hasActiveService = draft.values.service in (feesQuery.data ?? {});
  const next = {
    disabledReason: hasActiveService ? null : t('service.required'),
    onPress: () => navigation.navigate('DraftCase', { taskId: draft.id }),
  };
  return (
    <WizardStep
      title={t('service.title')}
      summary={t(`terms:court.${draft.values.court}`)}
      next={next}
    >
      <DataState query={feesQuery}>
        {(baseFees) => (
          <Stack role="radiogroup" aria-label={t('service.title')}>
            {Object.keys(SERVICE_CATEGORIES).map((category) => (
              <ServiceOption
                key={category}
                category={category}
                baseFees={baseFees}
                service={draft.values.service}
                onChange={(service) => draft.updateValues({ service })}
              />
            ))}
          </Stack>
        )}
      </DataState>
    </WizardStep>
  );
}
