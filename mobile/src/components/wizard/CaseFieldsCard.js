import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import CheckboxRow from '../ui/CheckboxRow';
import FormTextField from '../ui/FormTextField';
import CaseSuggestions from './CaseSuggestions';

const REMEMBERED_FIELDS = ['caseNumber', 'isCaseNumberPending', 'caseTitle', 'courtRoom', 'cnr'];

export default function CaseFieldsCard({ draft, form }) {
  const { t } = useTranslation('wizard');
  const [lastTypedField, setLastTypedField] = useState(null);
  const { control, setValue, clearErrors } = form;
  const { isSubmitting } = useFormState({ control });
  const { isCaseNumberPending } = draft.values;

  function fillFromTask(task) {
    REMEMBERED_FIELDS.forEach((name) => setValue(name, task[name] ?? ''));
    clearErrors(REMEMBERED_FIELDS);
    setLastTypedField(null);
  }

  function setIsCaseNumberPending(isPending) {
    setValue('isCaseNumberPending', isPending);
    setValue('caseNumber', isPending ? t('task:case.numberPending') : '');
    clearErrors('caseNumber');
    setLastTypedField(null);
  }

  function renderSuggestions(name) {
    // During a save, the search would read the draft that is being created.
    const text = lastTypedField === name && !isSubmitting ? draft.values[name] : '';
    return <CaseSuggestions text={text} draftId={draft.id} onSelect={fillFromTask} />;
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="caseNumber"
        label={t('task:case.caseNumber')}
        placeholder={t('case.numberExample')}
        readOnly={isCaseNumberPending}
        onChange={() => setLastTypedField('caseNumber')}
      />
      {renderSuggestions('caseNumber')}
      <CheckboxRow
        label={t('task:case.numberPending')}
        value={isCaseNumberPending}
        onChange={setIsCaseNumberPending}
      />
      <FormTextField
        control={control}
        name="caseTitle"
        label={t('case.caseTitle')}
        placeholder={t('case.titleExample')}
        multiline
        onChange={() => setLastTypedField('caseTitle')}
      />
      {renderSuggestions('caseTitle')}
      <FormTextField control={control} name="courtRoom" label={t('task:case.courtRoom')} optional />
      <FormTextField control={control} name="cnr" label={t('task:case.cnr')} optional />
    </Card>
  );
}
