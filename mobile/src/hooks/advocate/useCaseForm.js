import { useEffect, useEffectEvent } from 'react';

import { draftFormSchema, toDraftContent } from '../../components/wizard/draftForm';
import { useCommand } from '../server/useCommand';
import { useFilingDateCheck } from './useFilingDateCheck';
import { useSchemaForm } from '../forms/useSchemaForm';

const PAID_DRAFT_ERROR_CODES = ['payment_confirming', 'wrong_status', 'task_cancelled'];

/** The form of wizard step 3. Each change is stored on the device; `submitValues` saves to the server. */
export function useCaseForm(draft, { onSaved }) {
  const form = useSchemaForm(draftFormSchema, { defaultValues: draft.values });
  const saveDraft = useCommand('drafts.saveDraft');
  const dateCheck = useFilingDateCheck({ id: draft.id, ...draft.values });
  const { subscribe, setValue, getValues } = form;

  const storeValues = useEffectEvent(draft.updateValues);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeValues(values) }),
    [subscribe],
  );

  const needsDefaultDate = dateCheck.filingDate === null && !dateCheck.isLoading;
  const defaultDate = needsDefaultDate ? dateCheck.findOpenDate(dateCheck.today) : null;
  useEffect(() => {
    if (defaultDate) setValue('filingDate', defaultDate);
  }, [defaultDate, setValue]);

  function handleSaveError({ code, details }) {
    // A save whose reply was lost created the task. Watching it leads to its current screen.
    if (PAID_DRAFT_ERROR_CODES.includes(code)) draft.markOnServer(null);
    if (code !== 'court_fee_too_high') return;
    const error = { message: 'amount_too_large', params: { maxPaise: details.capPaise } };
    form.setError('courtFee', error, { shouldFocus: true });
  }

  async function saveValues(parsedValues) {
    if (!draft.isSaved) {
      const submittedJson = JSON.stringify(getValues());
      const input = { taskId: draft.id, ...toDraftContent(parsedValues) };
      const result = await saveDraft.run(input, { onError: handleSaveError });
      // Text that was typed during the request is not on the server, so the step stays open.
      if (!result || JSON.stringify(getValues()) !== submittedJson) return;
      draft.markOnServer(result.version);
    }
    onSaved();
  }

  return { form, dateCheck, saveDraft, submitValues: form.handleSubmit(saveValues) };
}
