import { useTranslation } from 'react-i18next';

import CaseFieldsCard from '../../components/wizard/CaseFieldsCard';
import { describeCourtAndService } from '../../components/wizard/draftValues';
import DraftGuard from '../../components/wizard/DraftGuard';
import FeeAndInstructionsCard from '../../components/wizard/FeeAndInstructionsCard';
import FilingDateCard from '../../components/wizard/FilingDateCard';
import ServiceFieldsCard from '../../components/wizard/ServiceFieldsCard';
import WizardStep from '../../components/wizard/WizardStep';
import { useCaseForm } from '../../hooks/advocate/useCaseForm';

export default function DraftCaseScreen({ navigation }) {
  return (
    <DraftGuard skeletonShape="form">
      {(draft) => <CaseStep draft={draft} navigation={navigation} />}
    </DraftGuard>
  );
}

function CaseStep({ draft, navigation }) {
  const { t } = useTranslation('wizard');
  const { form, dateCheck, saveDraft, submitValues } = useCaseForm(draft, {
    onSaved: () => navigation.navigate('DraftDocuments', { taskId: draft.id }),
  });
  const next = {
    loading: saveDraft.isPending || dateCheck.isLoading,
    disabledReason: dateCheck.disabledReason ?? (draft.isSaved ? null : saveDraft.disabledReason),
    onPress: submitValues,
  };
  const hasFieldError = saveDraft.error?.code === 'court_fee_too_high';

  return (
    <WizardStep
      title={t('case.title')}
      summary={describeCourtAndService(t, draft.values)}
      next={next}
      errorText={hasFieldError ? null : saveDraft.errorText}
    >
      <FilingDateCard control={form.control} dateCheck={dateCheck} />
      <CaseFieldsCard draft={draft} form={form} />
      <ServiceFieldsCard control={form.control} service={draft.values.service} />
      <FeeAndInstructionsCard control={form.control} />
    </WizardStep>
  );
}
