import { advocateVerificationSchema, runnerVerificationSchema } from '@dasti/domain/accountForms';
import { aadhaarLast4 } from '@dasti/domain/fields/aadhaarLast4';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/server/useCommand';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useSession } from '../../hooks/account/useSession';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import HeroCard from '../ui/HeroCard';
import Screen from '../ui/Screen';
import AdvocateVerificationFields from './AdvocateVerificationFields';
import RunnerVerificationFields from './RunnerVerificationFields';

const FORMS = {
  advocate: {
    commandName: 'account.submitAdvocateVerification',
    schema: advocateVerificationSchema,
    Fields: AdvocateVerificationFields,
    getInitialValues: ({ fullName = '', enrolmentId = '', stateBar = 'DELHI' }) => ({
      fullName,
      enrolmentId,
      stateBar,
    }),
  },
  runner: {
    commandName: 'account.submitRunnerVerification',
    schema: runnerVerificationSchema,
    Fields: RunnerVerificationFields,
    getInitialValues: ({ fullName = '', phone = '', courts = [] }) => ({
      fullName,
      phone,
      courts,
      aadhaarLast4: '',
      consent: false,
    }),
  },
};

/**
 * Image fields restore themselves, while their uploads are still usable. A whole Aadhaar number,
 * typed by mistake, must not reach the device's storage.
 */
function getStorableValues(values) {
  const isStorable = ([name, value]) =>
    !name.endsWith('UploadId') &&
    (name !== 'aadhaarLast4' || aadhaarLast4.safeParse(value).success);
  return Object.fromEntries(Object.entries(values).filter(isStorable));
}

export default function VerificationForm({
  storageKey,
  draftValues,
  previousSubmission,
  onChange,
  onCancel,
}) {
  const { t } = useTranslation('account');
  const { user, actor } = useSession();
  const { commandName, schema, Fields, getInitialValues } = FORMS[user.role];
  // An approved runner may have changed these in Profile since the last submission.
  const profileValues = user.verificationState === 'approved' && {
    phone: user.phone,
    courts: actor.courts,
  };
  const { control, formState, handleSubmit, subscribe } = useSchemaForm(schema, {
    defaultValues: {
      ...getInitialValues({ ...previousSubmission, ...profileValues }),
      ...draftValues,
    },
  });
  const submission = useCommand(commandName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [busyImages, setBusyImages] = useState({});
  const isUploading = Object.values(busyImages).includes(true);
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name: editedField, values }) {
          if (editedField) onChange(getStorableValues(values));
        },
      }),
    [subscribe, onChange],
  );

  const handleBusyChange = useCallback(
    (name, isBusy) => setBusyImages((images) => ({ ...images, [name]: isBusy })),
    [],
  );

  async function submitValues(values) {
    if (await submission.run(values)) setIsSubmitted(true);
  }

  const footer = (
    <>
      <ErrorBanner message={hasFieldErrors ? t('verification.fixFields') : submission.errorText} />
      <Button
        title={t('verification.submit')}
        loading={submission.isPending || isSubmitted}
        disabledReason={submission.disabledReason ?? (isUploading && t('verification.uploading'))}
        onPress={handleSubmit(submitValues)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      {user.verificationState === 'rejected' ? (
        <Banner
          tone="danger"
          title={t('verification.states.rejected.title')}
          message={
            previousSubmission
              ? t('verification.rejectionReason', { reason: previousSubmission.reason })
              : t('verification.states.rejected.message')
          }
        />
      ) : (
        <HeroCard
          icon="shield-checkmark-outline"
          title={t(`verification.intro.${user.role}.title`)}
          subtitle={t(`verification.intro.${user.role}.message`)}
        />
      )}
      {actor.isApproved && <Banner message={t('verification.keepWorking')} />}
      <Fields
        control={control}
        imageFieldProps={{ control, storageKey, onBusyChange: handleBusyChange }}
      />
      {onCancel && <Button title={t('verification.discard')} variant="ghost" onPress={onCancel} />}
    </Screen>
  );
}
